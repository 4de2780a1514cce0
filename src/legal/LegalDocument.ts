import type { IsoDate } from '@dhuri/domain';

/** Legal text is in English only, so that one wording is binding. */
export interface LegalDocument {
  /** Change it with every change of the text. */
  updatedOn: IsoDate;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}
