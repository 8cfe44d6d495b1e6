export const PHOTOS_DIRECTORY = 'photos';

export function getPhotoDirectory(reportId: string): string {
  return `${PHOTOS_DIRECTORY}/${reportId}`;
}

/** Returns the path relative to the document directory, whose location changes on iOS updates. */
export function getPhotoPath(reportId: string, photoId: string): string {
  return `${getPhotoDirectory(reportId)}/${photoId}.jpg`;
}
