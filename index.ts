import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { SystemDateField } from '@/components/shared/SystemDateField';
import { shareFile } from '@/services/sharing';

// A store adapter goes in here as `billing` (docs/billing.md). Without one, purchases are unavailable.
registerRootComponent(() => createElement(App, { shareFile, DateField: SystemDateField }));
