export interface Printer {
  /** Renders `html` on A4 pages to a temporary file named `fileName` and returns its URI. */
  printToPdf: (html: string, fileName: string) => Promise<string>;
}
