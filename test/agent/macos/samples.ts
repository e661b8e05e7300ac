import { basename } from 'node:path';

const LAUNCHD_JOB = { ProgramArguments: [process.execPath, 'run'], KeepAlive: true };

/** What a well set-up Mac prints, assembled from manuals and published output. */
const SAMPLES = {
  'ioreg -rd1 -c IOPlatformExpertDevice': `+-o J375cAP  <class IOPlatformExpertDevice, id 0x100000213>
    {
      "IOPlatformSerialNumber" = "X0X0X0X0X0"
      "IOPlatformUUID" = "0A1B2C3D-1111-5222-8333-4E5F6A7B8C9D"
    }`,
  'sysctl -n kern.bootsessionuuid': '7C1D5E0A-3B2F-4C6D-9E8F-0123456789AB\n',
  'scutil --get ComputerName': 'Owner’s Mac Studio\n',
  'system_profiler SPHardwareDataType -json':
    '{\n  "SPHardwareDataType" : [ { "machine_model" : "Mac14,13", "machine_name" : "Mac Studio" } ]\n}',
  sw_vers: 'ProductName:\t\tmacOS\nProductVersion:\t\t15.6.1\nBuildVersion:\t\t24G90\n',
  vm_stat: `Mach Virtual Memory Statistics: (page size of 16384 bytes)
Pages free:                                6000.
Pages wired down:                        200000.
Pages purgeable:                          10000.
File-backed pages:                       800000.
Anonymous pages:                         910000.
Pages stored in compressor:              700000.
Pages occupied by compressor:            100000.`,
  'pmset -g':
    'System-wide power settings:\nCurrently in use:\n sleep                1\n womp                 1\n',
  'pmset -g batt': "Now drawing from 'AC Power'\n",
  'pmset -g systemstate':
    'Current System Capabilities are: CPU Graphics Audio Network\nCurrent Power State: 4\n',
  'networksetup -listallhardwareports': `
Hardware Port: Wi-Fi
Device: en1
Ethernet Address: 00:00:5e:00:53:b1

Hardware Port: Ethernet
Device: en0
Ethernet Address: 00:00:5e:00:53:a0

Hardware Port: Thunderbolt Bridge
Device: bridge0
Ethernet Address: N/A

VLAN Configurations
===================`,
  'scutil list': `  subKey [0] = State:/Network/Service/VPN/IPv4
  subKey [1] = State:/Network/Service/0F70/IPv4\n`,
  'scutil show': `<dictionary> {
  InterfaceName : utun3
  Router : 100.101.102.103
}
<dictionary> {
  ARPResolvedHardwareAddress : 0:11:22:33:4:5
  AdditionalRoutes : <array> {
    0 : <dictionary> {
      DestinationAddress : 169.254.0.0
    }
  }
  ConfirmedInterfaceName : en0
  InterfaceName : en0
  Router : 192.168.4.1
}
<dictionary> {
  ARPResolvedHardwareAddress : 00:11:22:33:04:05
  InterfaceName : en1
  Router : 192.168.4.1
}`,
  'sudo -n -k -l':
    'User owner may run the following commands on studio:\n    (root) NOPASSWD: /sbin/shutdown -r now\n',
  'fdesetup status': 'FileVault is Off.\n',
  'launchctl print system/app.pomona.agent': 'system/app.pomona.agent = {\n\tstate = running\n}',
  'plutil -convert json -o - /Library/LaunchDaemons/app.pomona.agent.plist':
    JSON.stringify(LAUNCHD_JOB),
  'ps -A -ww -o comm=': `/sbin/launchd
/System/Library/CoreServices/Finder.app/Contents/MacOS/Finder
/System/Applications/Utilities/Terminal.app/Contents/MacOS/Terminal
/System/Volumes/Preboot/Cryptexes/App/System/Applications/Safari.app/Contents/MacOS/Safari
/Applications/Visual Studio Code.app/Contents/MacOS/Electron
/Applications/Visual Studio Code.app/Contents/Frameworks/Code Helper.app/Contents/MacOS/Code Helper
/usr/local/bin/tailscaled`,
};

export const failure = (problem) => ({ outcome: 'failed', stdout: '', problem });

/** Answers from the samples. A change is keyed by the start of the command line that it replaces. */
export const macTools =
  (changes = {}) =>
  async (file, args = [], input = '') => {
    const line = [basename(file), ...args, input.split(' ')[0]].join(' ').trim();
    const changed =
      line in changes ? line : Object.keys(changes).find((key) => line.startsWith(key));
    const answer = changed ? changes[changed] : (SAMPLES[line] ?? failure(`no sample of ${line}`));
    return typeof answer === 'string'
      ? { outcome: 'succeeded', stdout: answer, problem: '' }
      : answer;
  };

/** Every tool answers with nothing, with something never seen, or not at all. */
export const UNHELPFUL_TOOLS = [
  ['empty', async () => ({ outcome: 'succeeded', stdout: '', problem: '' })],
  ['unknown', async () => ({ outcome: 'succeeded', stdout: 'New: {42}\nin 2031\n', problem: '' })],
  ['failed', async () => failure('spawn ENOENT')],
];
