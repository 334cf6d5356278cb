import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import { type AiTarget, countUnresolved, getTargetKey } from '../../domain/aiReview';
import { formatCount } from '../../domain/format';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useSetting } from '../../hooks/useSetting';
import { Button, type ButtonProps, Caption } from '../common';
import { ACTION_LABELS } from './actionLabels';
import { useAiAction } from './useAiAction';
import { useAiReview } from './useAiReview';
import { useOpenReview } from './useOpenReview';

const DISABLED_REASONS = { offline: 'Needs a connection', unreachable: 'Can’t reach Quillstep' };

export interface AiActionButtonProps extends AiTarget, Pick<ButtonProps, 'variant' | 'size' | 'className'> {}

/** Starts an AI action, shows that it is running, or opens its waiting result, which needs no connection. */
export function AiActionButton({ variant, size, className = '', ...target }: AiActionButtonProps): ReactElement | null {
  const isAiHidden = useSetting('isAiHidden');
  const connectionStatus = useConnectionStatus();
  const isRunning = useStore(useStores().aiRequests, requests => requests[getTargetKey(target)] !== undefined);
  const unresolvedCount = countUnresolved(useAiReview(target));
  const runAction = useAiAction();
  const openReview = useOpenReview();
  const labels = ACTION_LABELS[target.type];
  const styleProps = { variant, size, icon: 'sparkles' } as const;

  if (isAiHidden) {
    return null;
  }
  if (unresolvedCount > 0) {
    const label = `Review ${formatCount(unresolvedCount, labels.noun)}`;
    return <Button {...styleProps} className={className} label={label} onPress={() => openReview(target)} />;
  }
  const isDisabled = connectionStatus !== 'online' && !isRunning;
  return (
    <View className={`max-w-full gap-1 ${className}`}>
      <Button
        {...styleProps}
        label={isRunning ? labels.progress : labels.button}
        isLoading={isRunning}
        isDisabled={isDisabled}
        onPress={() => runAction(target)}
      />
      {isDisabled && <Caption className="text-center">{DISABLED_REASONS[connectionStatus]}</Caption>}
    </View>
  );
}
