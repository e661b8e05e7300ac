import { useMutation, useQuery } from '@tanstack/react-query';
import { SEVERITIES, type Alert, type AlertStatus } from '@pomona/protocol';
import { findInMachines } from '@/fleet/findInMachines';
import { newest } from '@/lib/revisions';
import { findInPages, usePagedList } from '@/lib/usePagedList';
import { api } from '@/services/api';
import { alertKeys, storeAlert } from './events';

export const useAlerts = (status: AlertStatus) =>
  usePagedList([...alertKeys.lists, status], (before, signal) =>
    api('GET /alerts', { query: { status, before }, signal }),
  );

export const useAlert = (id: string) =>
  useQuery<Alert>({
    queryKey: alertKeys.one(id),
    queryFn: ({ signal }) => api('GET /alerts/:id', { params: { id }, signal }),
    placeholderData: () =>
      [...findInPages<Alert>(alertKeys.lists, id), ...findInMachines('recentAlerts', id)].reduce<
        Alert | undefined
      >(newest, undefined),
  });

export const useAlertCounts = () =>
  useQuery({
    queryKey: alertKeys.counts,
    queryFn: ({ signal }) => api('GET /alert-counts', { signal }),
  }).data;

export function useOpenAlertCount(): number {
  const counts = useAlertCounts();
  return SEVERITIES.reduce((sum, severity) => sum + (counts?.[severity] ?? 0), 0);
}

export const useAcknowledge = (id: string) =>
  useMutation({
    mutationFn: () =>
      api('PATCH /alerts/:id', { params: { id }, body: { status: 'acknowledged' } }),
    onSuccess: storeAlert,
  });
