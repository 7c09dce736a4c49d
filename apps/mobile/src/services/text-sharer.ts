export interface TextSharer {
  /** Offers text in the system share sheet. Resolves also when the user cancels. */
  shareText(text: string): Promise<void>;
}
