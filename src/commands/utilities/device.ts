import type { Launcher } from '../../runtime/core/context';
import { print, report } from '../../runtime/prompt/output';
import { openBluetooth, openWifi, switchTorch } from '../../runtime/utilities/hardware';
import { lockScreen, openShade } from '../../runtime/utilities/screen';
import { type Command, form } from '../command';
import { word } from '../params/param';

async function battery(launcher: Launcher): Promise<void> {
  const level = await launcher.ports.device.battery();
  if (!level) return print(launcher, 'no battery');
  print(launcher, `${level.percent}%, ${level.charging ? 'charging' : 'not charging'}`);
}

function torch(launcher: Launcher, wanted?: 'on' | 'off'): void {
  const isOn = switchTorch(launcher, wanted && wanted === 'on');
  if (!isOn.ok) return print(launcher, isOn.reason);
  print(launcher, isOn.value ? 'torch on' : 'torch off');
}

export const deviceCommands: readonly Command[] = [
  { name: 'bat', summary: 'show the battery', forms: [form([], battery)], examples: ['bat'] },
  {
    name: 'torch',
    summary: 'switch the torch',
    forms: [form([], torch), form([word('on', 'off')], torch)],
    examples: ['torch', 'torch off'],
  },
  {
    name: 'wifi',
    summary: 'open Wi-Fi settings',
    forms: [form([], (launcher) => report(launcher, openWifi(launcher)))],
    examples: ['wifi'],
  },
  {
    name: 'bluetooth',
    summary: 'open Bluetooth settings',
    forms: [form([], (launcher) => report(launcher, openBluetooth(launcher)))],
    examples: ['bluetooth'],
  },
  {
    name: 'shade',
    summary: 'open the notifications',
    forms: [form([], openShade)],
    examples: ['shade'],
  },
  { name: 'lock', summary: 'lock the screen', forms: [form([], lockScreen)], examples: ['lock'] },
];
