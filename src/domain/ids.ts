import uuid from 'react-native-uuid';

export function createId(): string {
  return uuid.v4();
}

/** Names a document until the server has numbered it. Search finds it afterwards too. */
export function getShortReference(id: string): string {
  return id.slice(0, 8).toUpperCase();
}
