import { useNavigation } from '@react-navigation/native';
import type { SkImage } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorView } from '@/components/ErrorView';
import { type HeaderProps, Screen } from '@/components/ui';
import { spacing } from '@/theme';
import { imageColors } from '@/theme/imageColors';

import { usePreviewImage } from '../hooks/usePreviewImage';

interface EditorScreenProps extends Omit<HeaderProps, 'onBack'> {
  imagePath: string;
  footer: ReactNode;
  children: (image: SkImage) => ReactNode;
}

/** A photo on a black stage, between the header and a tool's controls. */
export function EditorScreen({
  imagePath,
  footer,
  children,
  ...header
}: EditorScreenProps): ReactElement {
  const navigation = useNavigation();
  const preview = usePreviewImage(imagePath);
  if (preview.isError) {
    return (
      <Screen title={header.title} onBack={navigation.goBack}>
        <ErrorView error={preview.error} onRetry={preview.refetch} />
      </Screen>
    );
  }
  return (
    <Screen {...header} isScrollable={false} footer={footer} onBack={navigation.goBack}>
      <View style={styles.stage}>
        {preview.data ? children(preview.data) : <ActivityIndicator color={imageColors.white} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The padding keeps a drag at the photo's edge clear of Android's back gesture.
  stage: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: imageColors.black,
  },
});
