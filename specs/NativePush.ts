import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeTap = { matchId: string; triggerId: string };

export type NativeMessage = { title: string; body: string; matchId: string; triggerId: string };

/** Remote notifications on APNs and FCM. */
export interface Spec extends TurboModule {
  /** `apns:<token>`, `apns-sandbox:<token>` or `fcm:<token>`; null in a build without push credentials. */
  getDeviceId(): Promise<string | null>;
  /** Stops pushes to the current device id. The next `getDeviceId` registers again. */
  unregister(): void;
  /** Empties the queue of taps, which includes the tap that launched the app. */
  takeQueuedTaps(): Promise<NativeTap[]>;
  /** No event is emitted before this call, because emitting to a module that is not loaded crashes. */
  startEvents(): void;
  readonly onDeviceIdChange: CodegenTypes.EventEmitter<string>;
  readonly onTapQueued: CodegenTypes.EventEmitter<void>;
  /** Android only: the system does not display a message that arrives in the foreground. */
  readonly onForegroundMessage: CodegenTypes.EventEmitter<NativeMessage>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePush');
