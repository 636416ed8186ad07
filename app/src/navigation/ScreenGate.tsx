import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/base/EmptyState';
import { Skeleton } from '@/components/base/Skeleton';
import { Screen } from '@/components/screen/Screen';
import { BundleError } from '@/components/shell/BundleError';
import { useAppServices } from '@/hooks/useAppServices';
import { useStore } from '@/hooks/useStore';
import { SCREEN_TABLE, type ScreenName, type ScreenProps } from './screenTable';
import { useScreenComponent } from './useScreenComponent';

type GateProps = ScreenProps<ScreenName>;

function BundledScreen({ name, ...screenProps }: GateProps & { name: ScreenName }) {
  const { Component, error } = useScreenComponent(name);
  if (Component) return <Component {...screenProps} />;
  return (
    <Screen title={error ? 'Not available' : 'Loading'}>{error ? <BundleError /> : <Skeleton />}</Screen>
  );
}

/** Renders a route's screen, or Sign in at the same URL while the screen needs a session. */
export function ScreenGate(props: GateProps) {
  const { name } = props.route;
  const { access } = SCREEN_TABLE[name];
  const { token, profile } = useStore(useAppServices().session.store);
  if (!access) return <BundledScreen name={name} {...props} />;

  const isPermitted = profile !== null && (access === 'signedIn' || profile.role === 'staff');
  return (
    <>
      {/* After a 401 the screen stays mounted, so that its form is intact when the same person returns. */}
      {isPermitted && (
        <View key={profile.id} style={token ? styles.visible : styles.hidden}>
          <BundledScreen name={name} {...props} />
        </View>
      )}
      {!token && <BundledScreen name="SignIn" {...props} />}
      {token && !isPermitted && (
        <Screen title="Staff area">
          <EmptyState
            icon="lock-outline"
            title="For council staff only"
            message="If you work for the council, ask a colleague to add your email address."
          />
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
