import type { OutgoingFile, ShareSheet } from '@/services/shareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: OutgoingFile[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(file: OutgoingFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
