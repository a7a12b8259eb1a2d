import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PreviewImage } from '@/components/page/PageImage';
import { getRectStyle, getRotatedRectStyle } from '@/components/page/rectStyle';
import { rotateSize, type Size } from '@/domain/geometry';
import type { Annotation, TextBox } from '@/domain/stamp/annotations';
import type { StampImage } from '@/domain/stamp/operations';
import type { PageStamp } from '@/domain/stamp/pageStamps';
import { useStampImage } from '@/hooks/useStampPreview';
import { TextBoxText } from './TextBoxText';
import { TextMarks } from './TextMarks';

interface ScaleProps {
  /** Layout units per point. */
  scale: number;
}

function PlacedImage({ image, scale }: ScaleProps & { image: StampImage }): ReactElement {
  return (
    <View testID="stampImage" style={getRectStyle(image.rect, scale)}>
      <PreviewImage uri={image.imageUri} />
    </View>
  );
}

export function PageStampImage({
  scale,
  ...request
}: ScaleProps & { stamp: PageStamp; size: Size }): ReactElement | null {
  const image = useStampImage(request, scale);
  return image ? <PlacedImage image={image} scale={scale} /> : null;
}

function TextBoxImage({ box, scale }: ScaleProps & { box: TextBox }): ReactElement {
  const { text, fontSize, color, rect, rotation } = box;
  const content = { text, fontSize, color };
  const image = useStampImage({ stamp: { type: 'textBox', content }, size: rotateSize(rect, rotation) }, scale);
  return (
    <View style={getRotatedRectStyle(rect, rotation, scale)}>
      {image ? <PlacedImage image={image} scale={scale} /> : <TextBoxText content={content} scale={scale} />}
    </View>
  );
}

export function AnnotationImage({ annotation, scale }: ScaleProps & { annotation: Annotation }): ReactElement {
  return annotation.kind === 'highlight' ? (
    <TextMarks rects={annotation.rects} color={annotation.color} scale={scale} />
  ) : (
    <TextBoxImage box={annotation} scale={scale} />
  );
}
