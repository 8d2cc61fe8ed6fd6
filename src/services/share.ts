export type SharedFile = {fileName: string; mimeType: string; base64: string};

/** Hands content to other apps. A dismissed share sheet resolves like a completed one. */
export interface ShareService {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** The methods below take an E.164 `phone` and reject when no app can handle the request. */
  openDialer(phone: string): Promise<void>;
  composeSms(phone: string, message: string): Promise<void>;
  composeWhatsApp(phone: string, message: string): Promise<void>;
}
