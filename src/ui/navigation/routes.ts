import type { ScreenName } from '../../runtime/screen/requests';

export type PageName = ScreenName | 'RestrictedSettings' | 'Schedules' | 'Limits' | 'Data';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Record<'Home' | PageName, undefined> {}
  }
}
