import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { useCramped } from './large-text';
import { Text } from './Text';

interface ErrorCardProps {
  title?: string;
  message: string;
  onRetry?: () => void;
  retrying?: boolean;
}

export function ErrorCard({ title = 'That did not load', message, onRetry, retrying }: ErrorCardProps) {
  const cramped = useCramped();
  return (
    <Card role="alert" className="rounded-row border-wrong">
      <View className="flex-row gap-3">
        {!cramped && <IconDisc icon={CircleAlert} tone="wrong" />}
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          <Text variant="hint">{message}</Text>
        </View>
      </View>
      {onRetry && (
        <Button
          label="Retry"
          icon={RotateCw}
          variant="secondary"
          size="sm"
          loading={retrying}
          onPress={onRetry}
        />
      )}
    </Card>
  );
}
