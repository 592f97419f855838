import type { ScreenName } from '../../runtime/screen/requests';

export type PageName =
  | ScreenName
  | 'Pins'
  | 'Aliases'
  | 'Groups'
  | 'HiddenApps'
  | 'Shortcuts'
  | 'SearchEngine'
  | 'Pauses'
  | 'Theme'
  | 'TextSize'
  | 'RestrictedSettings'
  | 'Schedules'
  | 'Limits'
  | 'Data';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Record<'Home' | PageName, undefined> {}
  }
}
