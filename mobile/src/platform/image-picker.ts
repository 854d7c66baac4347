import * as picker from 'expo-image-picker';

export interface PickedImage {
  /** Holds the image in its field `file`. */
  form: FormData;
  /** Some phones do not say. */
  bytes?: number;
}

/** Opens the photo library or, in a browser, the file chooser. */
export async function pickImage(): Promise<PickedImage | 'denied' | 'cancelled'> {
  if (!(await picker.requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await picker.launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.8,
    // Left to itself an iPhone hands over HEIC, which the server cannot read.
    preferredAssetRepresentationMode: picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return 'cancelled';
  // React Native's FormData takes a file's address where a browser's takes the file.
  const onPhone: unknown = { uri: asset.uri, name: 'image', type: asset.mimeType ?? 'image/jpeg' };
  const form = new FormData();
  form.append('file', asset.file ?? (onPhone as Blob));
  return { form, bytes: asset.fileSize };
}
