import { useEffect } from 'react';
import { View } from 'react-native';
import { Header } from '../../components/navigation/Header';
import { Button } from '../../components/ui/Button';
import { useOnline } from '../../components/ui/contexts';
import { Heading } from '../../components/ui/Heading';
import { Problem } from '../../components/ui/Problem';
import { Screen } from '../../components/ui/Screen';
import { useAction } from '../../utils/forms/useAction';
import { signOut } from '../../utils/session/auth';
import { asFailure } from '../../utils/session/http';
import { useAppDispatch } from '../../utils/state/hooks';
import { radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { STEPS } from './steps';

/** @typedef {{Step: {number: string}}} StepRoutes */

/** @param {import('@react-navigation/stack').StackScreenProps<StepRoutes> & {form: import('../../utils/forms/useProfileForm').ProfileForm, onFinish: () => Promise<unknown>}} props */
export function Step({ route, navigation, form, onFinish }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOnline = useOnline();

  // A typed address can ask for any step, but none comes before those ahead of it are done.
  const asked = Math.max(
    0,
    STEPS.findIndex((_, index) => String(index + 1) === route.params.number),
  );
  const unfinished = STEPS.findIndex(({ fields }) => !form.isValid(fields));
  const index = unfinished === -1 ? asked : Math.min(asked, unfinished);
  const { title, fields, render } = STEPS[index];
  const isLast = index === STEPS.length - 1;

  /** @param {number} step */
  const paramsOf = (step) => ({ number: String(step + 1) });
  /** @param {number} step */
  const returnTo = (step) => navigation.popTo('Step', paramsOf(step));
  useEffect(() => {
    if (index === asked || !navigation.isFocused()) return undefined;
    // Deferred, because the navigator sets its first state after this effect and would undo it.
    const timer = setTimeout(() => navigation.setParams({ number: String(index + 1) }));
    return () => clearTimeout(timer);
  }, [navigation, index, asked]);

  const finish = useAction(async () => {
    try {
      await onFinish();
    } catch (error) {
      form.showRefusals(error);
      const refused = STEPS.findIndex((step) =>
        step.fields.some((field) => asFailure(error).fields?.[field]),
      );
      if (refused === -1) throw error;
      returnTo(refused);
    }
  });

  return (
    <Screen
      scrolls
      header={
        <>
          <Header
            title={`Step ${index + 1} of ${STEPS.length}`}
            isQuiet
            onBack={index > 0 ? () => returnTo(index - 1) : undefined}
          >
            {index === 0 && (
              <Button kind="plain" title="Sign out" onPress={() => dispatch(signOut())} />
            )}
          </Header>
          <View aria-hidden style={styles.progress}>
            {STEPS.map((step, position) => (
              <View
                key={step.title}
                style={[styles.segment, position <= index && styles.reached]}
              />
            ))}
          </View>
        </>
      }
      footer={
        <>
          <Problem message={finish.failure?.message} />
          <Button
            title={isLast ? 'Finish' : 'Next'}
            isBusy={finish.isBusy}
            disabled={!form.isValid(fields) || (isLast && !isOnline)}
            onPress={isLast ? finish.run : () => navigation.push('Step', paramsOf(index + 1))}
          />
        </>
      }
    >
      <Heading variant="title" style={styles.title}>
        {title}
      </Heading>
      {render(form)}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.primary },
  title: { marginTop: space.sm },
}));
