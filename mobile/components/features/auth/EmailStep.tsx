import { zodResolver } from '@hookform/resolvers/zod';
import { signInByEmail } from '@mba/domain/api/account';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Controller, useForm } from 'react-hook-form';
import { Image, useWindowDimensions, View } from 'react-native';
import logo from '@/assets/logo.png';
import { Screen } from '@/components/layout';
import { Banner, Button, IconDisc, Input, Text } from '@/components/ui';
import { useEmailSignIn } from '@/src/services/account';
import { errorMessage } from '@/src/services/api';
import { useSession } from '@/src/stores/session';
import { AppleButton } from './AppleButton';
import { Headline } from './Headline';

const PROMISES = [
  { icon: Timer, text: 'A live test every evening at 8' },
  { icon: ChartColumn, text: 'Your percentile on every mock' },
  { icon: WifiOff, text: 'Tests carry on without a signal' },
];

/** From this width the form stands under the headline, not a tall screen away from it. */
const TABLET_WIDTH = 600;

interface EmailStepProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps) {
  const expired = useSession((state) => state.expired);
  const tablet = useWindowDimensions().width >= TABLET_WIDTH;
  const sendCode = useEmailSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInByEmail.body),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) => {
    if (!sendCode.isPending) sendCode.mutate({ email }, { onSuccess: () => onSent(email) });
  });

  const form = (
    <View className="w-full max-w-[440px] gap-3 self-center">
      {sendCode.isError && <Banner tone="wrong" message={errorMessage(sendCode.error)} />}
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <Input
            label="E-mail address"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submit()}
            error={fieldState.error?.message}
          />
        )}
      />
      <Button label="Send me a code" loading={sendCode.isPending} onPress={() => void submit()} />
      <AppleButton />
    </View>
  );

  return (
    <Screen className="max-w-[480px] gap-6" footer={!tablet && form}>
      <View className="flex-row items-center gap-3">
        <Image aria-hidden source={logo} style={{ width: 40, height: 40 }} />
        <Text variant="heading">MBA Prep</Text>
      </View>
      {expired && (
        <Banner
          tone="warning"
          message="Your session ended. Sign in again, and anything unsent will be sent."
        />
      )}
      <View className="grow justify-center gap-6">
        <Headline
          title="Know where you stand"
          hint="Practice and timed mocks for CAT, XAT, SNAP and other MBA entrance exams."
        />
        <View className="gap-3">
          {PROMISES.map(({ icon, text }) => (
            <View key={text} className="flex-row items-center gap-3">
              <IconDisc icon={icon} size={40} />
              <Text className="flex-1 font-semibold text-sm">{text}</Text>
            </View>
          ))}
        </View>
        {tablet && form}
      </View>
    </Screen>
  );
}
