/** Symbol fonts map their bullets to the Private Use Area. */
const BULLET = /^[•◦▪▫■□●○◆◇♦❖‣∙·►▶➢➤✓✔*–\-\uf020-\uf0ff]$/;
const ORDINAL = /^\(?(\d{1,3}|[a-z]|[ivx]{2,4})[.)]$|^\[\d{1,3}\]$/;

export function isBullet(text: string): boolean {
  return BULLET.test(text);
}

export function isListMarker(text: string): boolean {
  return isBullet(text) || ORDINAL.test(text);
}
