declare module '*.css';

// SheetJS's small build has the API of the full one, and no typings of its own.
declare module 'xlsx/dist/xlsx.mini.min.js' {
  export * from 'xlsx';
}
