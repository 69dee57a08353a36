import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ServiceDocumentReader } from '@/components/liturgy/ServiceDocumentReader';
import { agpeyaStrings } from '@/constants/strings/liturgy';

/** `hourId` names one of the seven hours, the Veil or an occasional prayer. */
export function AgpeyaHourScreen({ route }: StaticScreenProps<{ hourId: string }>): ReactElement {
  return (
    <ServiceDocumentReader book="agpeya" documentId={route.params.hourId} bookTitle={agpeyaStrings.title} />
  );
}
