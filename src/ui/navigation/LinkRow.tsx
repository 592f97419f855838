import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, type RowProps } from '../kit/Row';
import type { PageName } from './routes';

export function LinkRow({ to, ...row }: RowProps & { readonly to: PageName }): ReactNode {
  const navigation = useNavigation();
  return <Row onPress={() => navigation.navigate(to)} {...row} />;
}
