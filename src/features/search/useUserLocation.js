import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { useShowToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { selectSearchArea, setSearchCenter } from '../../state/searchAreaSlice';
import { markLocationExplained, selectHasExplainedLocation } from './searchSlice';

function isAllowed(permission) {
  return permission === 'granted' || permission === 'approximate';
}

/**
 * Finds the user's position and centres the search on it. The system prompt opens only from
 * `requestPermission`, which the screen offers while `isExplaining`. `isSettled` turns true when
 * the first attempt has ended.
 *
 * @param {() => void} openPlaceSearch Offered when there is no position.
 */
export function useUserLocation(openPlaceSearch) {
  const { t } = useTranslation('search');
  const { location, device } = useServices();
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const hasExplained = useSelector(selectHasExplainedLocation);
  const [position, setPosition] = useState(null);
  const [isSettled, setIsSettled] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [isExplaining, setIsExplaining] = useState(false);
  const [isBlocked, setIsBlocked] = useState(false);

  const getArea = () => selectSearchArea(store.getState());
  const placeAction = { actionLabel: t('location.typeCity'), onAction: openPlaceSearch };
  const settingsAction = { actionLabel: t('location.openSettings'), onAction: device.openSettings };
  const showProblem = (messageKey, action) =>
    showToast({ icon: 'crosshairs-off', message: t(messageKey), ...action });

  async function updatePosition({ keepsTypedPlace = false } = {}) {
    const initialCenter = getArea().center;
    // A fix can take seconds, in which the user may choose another area.
    const shouldRecenter = () =>
      getArea().center === initialCenter && !(keepsTypedPlace && getArea().source === 'place');

    setIsBlocked(false);
    setIsLocating(true);
    try {
      const center = await location.getPosition();
      setPosition(center);
      if (shouldRecenter()) {
        dispatch(setSearchCenter({ center, source: 'device' }));
      }
    } catch {
      if (shouldRecenter()) {
        showProblem('location.unavailable', placeAction);
      }
    }
    setIsLocating(false);
  }

  async function applyPermission(permission) {
    if (permission === 'approximate') {
      showProblem('location.approximate', settingsAction);
    }
    if (isAllowed(permission)) {
      await updatePosition();
    } else if (permission === 'blocked') {
      setIsBlocked(true);
      showProblem('location.blocked', settingsAction);
    } else {
      showProblem('location.denied', placeAction);
    }
  }

  async function locateUser() {
    const permission = await location.getPermission();
    if (permission === 'undetermined' || permission === 'denied') {
      setIsExplaining(true);
    } else {
      await applyPermission(permission);
    }
  }

  function closeExplanation() {
    setIsExplaining(false);
    dispatch(markLocationExplained());
  }

  function declinePermission() {
    closeExplanation();
    if (getArea().source === 'default') {
      showProblem('location.denied', placeAction);
    }
  }

  async function requestPermission() {
    closeExplanation();
    const permission = await location.requestPermission();
    // iOS reports the first refusal as blocked, and that user needs a city, not the settings.
    await applyPermission(permission === 'blocked' && !hasExplained ? 'denied' : permission);
  }

  // Android reports every missing permission as undetermined, so `hasExplained` tells a refusal.
  const locateAtStart = useEffectEvent(async () => {
    const permission = await location.getPermission();
    if (isAllowed(permission)) {
      await updatePosition({ keepsTypedPlace: true });
    }
    setIsExplaining(permission === 'undetermined' && !hasExplained);
    setIsSettled(true);
  });
  useEffect(() => {
    locateAtStart();
  }, []);

  // The user may return from the system settings with the permission granted.
  const handleAppStateChange = useEffectEvent(async appState => {
    if (appState === 'active' && isAllowed(await location.getPermission())) {
      await updatePosition();
    }
  });
  useEffect(() => {
    if (!isBlocked) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', state => handleAppStateChange(state));
    return () => subscription.remove();
  }, [isBlocked]);

  return {
    position,
    isSettled,
    isLocating,
    isExplaining,
    locateUser,
    requestPermission,
    declinePermission,
  };
}
