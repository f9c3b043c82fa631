import { api } from '@/services/api/api';
import { alerts } from '@/services/device/alerts';
import type { AlertPermission } from '@/services/device/alerts.types';
import { permissionAsked } from '@/services/store/alerts';
import type { AppStore } from '@/services/store/store';

// A query, so that it is read again when the person comes back from the system's settings.
const permissionApi = api.injectEndpoints({
  endpoints: (build) => ({
    alertPermission: build.query<AlertPermission, void>({
      queryFn: async () => ({ data: await alerts.permission() }),
    }),
  }),
});

export const { useAlertPermissionQuery } = permissionApi;

export async function requestAlertPermission(
  dispatch: AppStore['dispatch'],
): Promise<AlertPermission> {
  dispatch(permissionAsked());
  const permission = await alerts.requestPermission();
  await dispatch(
    permissionApi.util.upsertQueryData(
      'alertPermission',
      undefined,
      permission,
    ),
  );
  return permission;
}
