import type {
  Battery,
  Certificate,
  CommandInFlight,
  DeclaredFix,
  MachineState,
  NetworkFacts,
  Problem,
  RestartFacts,
} from '@pomona/protocol';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { id, moment, revision } from '../db/columns';

/**
 * A row holds all that the fleet view shows, counts included, so that the statement which changes
 * it also returns the record to publish. Whoever changes a Mac's projects or commands locks this
 * row first. Nothing that a routine heartbeat writes is indexed, which keeps that write cheap.
 */
export const machines = pgTable(
  'machines',
  {
    id: id(),
    revision: revision(),
    ownerAccountId: userReference().notNull(),
    name: text().notNull(),
    hardwareId: text().notNull(),
    tokenHash: text().notNull().unique('machines_token_hash_unique'),
    pairedAt: moment().notNull(),

    state: text().$type<MachineState>().notNull().default('unreachable'),
    lastSeenAt: moment().notNull(),
    /** The agent's present connection, and the server that holds it. */
    linkId: text(),
    linkServer: text(),

    /** Null until the first heartbeat. */
    bootId: text(),
    osVersion: text().notNull().default(''),
    model: text(),
    agentVersion: text(),
    restart: jsonb().$type<RestartFacts>(),
    network: jsonb().$type<NetworkFacts>(),
    certificates: jsonb().$type<Certificate[]>().notNull().default([]),
    fixes: jsonb().$type<DeclaredFix[]>().notNull().default([]),
    problems: jsonb().$type<Problem[]>().notNull().default([]),
    /** Equal for two heartbeats when the second brings no news. */
    factsDigest: text(),

    uptimeSec: integer().notNull().default(0),
    diskUsedPct: doublePrecision().notNull().default(0),
    diskFreeBytes: doublePrecision(),
    diskTotalBytes: doublePrecision(),
    diskSampledAt: moment(),
    cpuPct: doublePrecision(),
    memoryPct: doublePrecision(),
    battery: jsonb().$type<Battery>(),

    projectsRunning: integer().notNull().default(0),
    projectsCrashed: integer().notNull().default(0),
    projectsTotal: integer().notNull().default(0),
    projectsDigest: text(),
    inFlight: jsonb().$type<CommandInFlight[]>().notNull().default([]),
    lastRestartSec: integer(),

    wakeRelayMachineId: uuid(),
    pinnedRelayId: uuid(),
    wakeMac: text(),
  },
  (table) => [
    index().on(table.ownerAccountId, table.hardwareId),
    index('machines_able_to_relay')
      .on(table.ownerAccountId, sql`(${table.network} ->> 'lanId')`, table.pairedAt)
      .where(sql`${table.state} = 'online' and ${table.linkId} is not null`),
    index('machines_asleep')
      .on(table.ownerAccountId)
      .where(sql`${table.state} = 'asleep'`),
  ],
);
export type MachineRow = typeof machines.$inferSelect;

/** A column whose row goes when its Mac is unpaired. */
export const machineReference = () =>
  uuid()
    .notNull()
    .references(() => machines.id, { onDelete: 'cascade' });

export const diskSamples = pgTable(
  'disk_samples',
  {
    machineId: machineReference(),
    ts: moment().notNull(),
    diskUsedPct: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.machineId, table.ts] }), index().on(table.ts)],
);

export const pairingCodes = pgTable('pairing_codes', {
  codeHash: text().primaryKey(),
  ownerAccountId: userReference().notNull(),
  expiresAt: moment().notNull(),
});
