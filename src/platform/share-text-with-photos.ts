import Share from 'react-native-share';

export async function shareTextWithPhotos(text: string, photoUris: string[]): Promise<void> {
  await Share.open({ message: text, urls: photoUris, type: 'image/jpeg', failOnCancel: false });
}
