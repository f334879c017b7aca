import { useMutation } from '@tanstack/react-query';
import { useServices } from '@ui/app/ServicesContext';
import { useSession } from '@ui/app/session/useSession';

export function useNotificationPrompt() {
  const { push, crashReporter } = useServices();
  const completePrompt = useSession(session => session.completeNotificationPrompt);
  const leavePrompt = () => void completePrompt().catch(crashReporter.reportError);

  const permissionRequest = useMutation({
    mutationFn: () => push.requestPermission(),
    onError: error => crashReporter.reportError(error),
    onSettled: leavePrompt,
  });

  return {
    requestPermission: () => permissionRequest.mutate(),
    isRequesting: permissionRequest.isPending,
    skip: leavePrompt,
  };
}
