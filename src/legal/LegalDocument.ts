import type { IsoDate } from '@dhuri/domain';
import type { Language } from '../i18n';

interface LegalText {
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export interface LegalDocument {
  /** Change it with every change of the text. */
  updatedOn: IsoDate;
  texts: Record<Language, LegalText>;
}
