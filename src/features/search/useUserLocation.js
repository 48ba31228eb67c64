import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useShowToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

function isAllowed(permission) {
  return permission === 'granted' || permission === 'approximate';
}

/**
 * Finds the user's position. The system prompt opens only from `requestPermission`, which the
 * screen offers while `isExplaining`. `isSettled` turns true when the first attempt has ended.
 */
export function useUserLocation() {
  const { t } = useTranslation('search');
  const { location, device } = useServices();
  const showToast = useShowToast();
  const [position, setPosition] = useState(null);
  const [isSettled, setIsSettled] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [isExplaining, setIsExplaining] = useState(false);
  const [isBlocked, setIsBlocked] = useState(false);

  async function updatePosition() {
    setIsBlocked(false);
    setIsLocating(true);
    try {
      // A new object recentres the map even when the coordinates are the same.
      setPosition({ ...(await location.getPosition()) });
    } catch {
      showToast({ icon: 'crosshairs-off', message: t('location.unavailable') });
    }
    setIsLocating(false);
  }

  async function applyPermission(permission) {
    if (isAllowed(permission)) {
      await updatePosition();
    } else if (permission === 'blocked') {
      setIsBlocked(true);
      showToast({
        icon: 'crosshairs-off',
        message: t('location.blocked'),
        actionLabel: t('location.openSettings'),
        onAction: device.openSettings,
      });
    }
  }

  async function locate() {
    const permission = await location.getPermission();
    setIsExplaining(permission === 'undetermined' || permission === 'denied');
    await applyPermission(permission);
  }

  async function requestPermission() {
    setIsExplaining(false);
    await applyPermission(await location.requestPermission());
  }

  // Unlike `locate`, this does not remind a user who refused.
  const locateSilently = useEffectEvent(async () => {
    const permission = await location.getPermission();
    if (isAllowed(permission)) {
      await updatePosition();
    }
    return permission;
  });

  useEffect(() => {
    locateSilently().then(permission => {
      setIsExplaining(permission === 'undetermined');
      setIsSettled(true);
    });
  }, []);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    if (!isBlocked) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        locateSilently();
      }
    });
    return () => subscription.remove();
  }, [isBlocked]);

  return {
    position,
    isSettled,
    isLocating,
    isExplaining,
    locate,
    requestPermission,
    closeExplanation: () => setIsExplaining(false),
  };
}
