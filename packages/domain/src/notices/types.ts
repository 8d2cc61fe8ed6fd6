export type NoticeSection<Id extends string = string> = {
  id: Id;
  heading: string;
  paragraphs: string[];
};

/** A public text. The app and the server's pages render the same one. */
export type Notice<Id extends string = string> = {
  title: string;
  summary: string;
  sections: NoticeSection<Id>[];
};

export type PrivacySectionId =
  | 'personalData'
  | 'location'
  | 'photos'
  | 'access'
  | 'storage'
  | 'retention'
  | 'rights';
