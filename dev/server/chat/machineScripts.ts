import { DISK_THRESHOLDS, type CommandKind } from '@pomona/protocol';
import type { MachineSummary } from '@pomona/server/chat/prompt';
import { codeBlock, listed, type Script } from './script';

const VERBS: Record<CommandKind, string> = {
  wake: 'Wake',
  restart_machine: 'Restart Mac',
  start_project: 'Start',
  stop_project: 'Stop',
  restart_project: 'Restart',
  kill_process: 'End a process',
  apply_fix: 'Apply a fix',
  unpair_machine: 'Unpair',
};

const onlyLive = ({ name }: MachineSummary, what: string) => ({
  text: `I can list ${what} only while **${name}** is answering.`,
});

export const overview = (mac: MachineSummary): Script => ({
  reads: { alerts: {} },
  conclude({ alerts = [] }) {
    const { name, state, cached, projectsRunning, projectsTotal, diskUsedPct } = mac;
    const facts = `${projectsRunning} of ${projectsTotal} projects running and its disk ${diskUsedPct}% full`;
    const opening = cached
      ? `When last seen, **${name}** had ${facts}.`
      : `**${name}** is ${state}, with ${facts}.`;
    const trouble = alerts.map(({ message, since }) => `${message} (since ${since})`);
    return {
      text: `${opening} ${listed('This needs attention:', trouble, 'Nothing needs attention.')}`,
    };
  },
});

export const actOnMachine =
  (kind: CommandKind) =>
  (mac: MachineSummary): Script => ({
    reads: {},
    conclude: () => ({
      text: `**${mac.name}** is ${mac.state}, with ${mac.projectsRunning} of ${mac.projectsTotal} projects running.`,
      action: { command: { kind }, reason: 'Review what this affects before you approve it.' },
    }),
  });

export const diskSpace = (mac: MachineSummary): Script => ({
  reads: { disk_use: {}, alerts: {} },
  conclude({
    disk_use: [{ usedPct, freeGB, totalGB } = { usedPct: mac.diskUsedPct }] = [],
    alerts = [],
  }) {
    const space = totalGB ? `, with ${freeGB} GB of ${totalGB} GB free` : '';
    const text = `The disk on ${mac.name} is **${usedPct}% full**${space}.`;
    if (usedPct < DISK_THRESHOLDS.clear) return { text: `${text} That is plenty of room.` };
    const command = alerts.find(({ type }) => type === 'disk_pressure')?.suggestedFix;
    return {
      text: `${text} Build output and package caches are the usual cause.`,
      action: command && {
        command,
        reason: `This Mac declares \`${command.args.fix}\` for just that.`,
      },
    };
  },
});

export const certificateDates = (mac: MachineSummary): Script => ({
  reads: { certificates: {} },
  conclude({ certificates = [] }) {
    const dates = certificates.map(({ name, expires }) => `**${name}** is valid until ${expires}`);
    return {
      text: listed(
        `The certificates that ${mac.name} watches:`,
        dates,
        `${mac.name} watches no certificates.`,
      ),
    };
  },
});

export const portsInUse = (mac: MachineSummary, question: string): Script => ({
  reads: { listening_ports: {} },
  conclude({ listening_ports: ports }) {
    if (!ports) return onlyLive(mac, 'ports');
    const wanted = /\bport (\d+)/.exec(question)?.[1];
    const where = wanted ? `port ${wanted}` : mac.name;
    const lines = ports
      .filter(({ port }) => !wanted || port === Number(wanted))
      .toSorted((a, b) => Number(!a.project) - Number(!b.project))
      .map(({ port, name, pid, project }) => `\`${port}\` **${project ?? name}** (pid ${pid})`);
    return {
      text: listed(`Listening on ${where}:`, lines, `Nothing is listening on ${where}.`),
    };
  },
});

export const load = (mac: MachineSummary): Script => ({
  reads: { busiest_processes: {} },
  conclude({ busiest_processes: processes }) {
    if (!processes) return onlyLive(mac, 'processes');
    const lines = processes.map(
      ({ name, project, cpuPct, memoryMB }) =>
        `**${project ?? name}**: ${cpuPct}% CPU, ${memoryMB} MB`,
    );
    return { text: listed(`The busiest processes on ${mac.name}:`, lines, `${mac.name} is idle.`) };
  },
});

export const activity = (mac: MachineSummary): Script => ({
  reads: { recent_commands: {} },
  conclude({ recent_commands: commands = [] }) {
    const lines = commands.map(
      ({ kind, project, by, at, status }) =>
        `**${VERBS[kind]}${project ? ` ${project}` : ''}** by ${by}, ${at}: ${status}`,
    );
    return {
      text: listed(
        `The latest actions on ${mac.name}:`,
        lines,
        `Nobody has run an action on ${mac.name} yet.`,
      ),
    };
  },
});

export const lastWords = (mac: MachineSummary): Script => ({
  reads: { read_logs: {} },
  conclude({ read_logs: lines = [] }) {
    const seen = `At ${mac.lastSeen}, **${mac.name}** had ${mac.projectsRunning} of ${mac.projectsTotal} projects running.`;
    return {
      text:
        lines.length > 0 ? `${seen} Its last log lines:\n\n${codeBlock(lines.slice(-4))}` : seen,
    };
  },
});
