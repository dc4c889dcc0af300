import { Share } from 'react-native';
import type { TextFile } from '../src/device';
import NativeTemporaryFiles from './specs/NativeTemporaryFiles';

export async function shareTextFile({
  fileName,
  content,
}: TextFile): Promise<void> {
  const url = await NativeTemporaryFiles.writeTextFile(fileName, content);
  await Share.share({ url });
}
