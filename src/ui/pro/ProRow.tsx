import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../kit/Row';

export function ProRow(): ReactNode {
  const navigation = useNavigation();
  return <Row label="Pro" onPress={() => navigation.navigate('Paywall')} />;
}
