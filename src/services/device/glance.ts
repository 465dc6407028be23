/** What shows of the journal outside the app. */
export interface Glance {
  /** Removes every reminder and the widgets' snapshot. */
  clear(): Promise<void>;
}
