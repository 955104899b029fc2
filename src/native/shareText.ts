import Share from 'react-native-share';

export async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}
