import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ServiceDocumentReader } from '@/components/liturgy/ServiceDocumentReader';
import { tasbehaStrings } from '@/constants/strings/liturgy';

export function TasbehaDayScreen({ route }: StaticScreenProps<{ dayId: string }>): ReactElement {
  return (
    <ServiceDocumentReader book="tasbeha" documentId={route.params.dayId} bookTitle={tasbehaStrings.title} />
  );
}
