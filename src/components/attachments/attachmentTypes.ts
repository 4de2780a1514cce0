import type { FileKind } from '../../utils/files';

/** What a form accepts. Each level includes the ones before it. */
export type AcceptedFiles = 'photos' | 'documents' | 'drawings';

export const ACCEPTED_FILES: Record<AcceptedFiles, { kinds: FileKind[]; pickerContentTypes: string[] }> = {
  photos: { kinds: ['image'], pickerContentTypes: ['image/*'] },
  documents: { kinds: ['image', 'pdf'], pickerContentTypes: ['image/*', 'application/pdf'] },
  // Phones have no consistent content type for CAD files, so a filter would hide them.
  drawings: { kinds: ['image', 'pdf', 'drawing'], pickerContentTypes: ['*/*'] },
};
