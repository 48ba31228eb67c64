/**
 * The interfaces of the device services. Each has one adapter in this directory.
 *
 * @typedef {{lat: number, lng: number}} Coordinates
 * @typedef {Coordinates & {latDelta: number, lngDelta: number}} Region Centre and span in degrees.
 * @typedef {'undetermined' | 'granted' | 'approximate' | 'denied' | 'blocked'} LocationPermission
 *   `denied` can be requested again; `blocked` changes only in the system settings.
 *
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {Coordinates} coordinates
 * @property {import('react').ReactElement} content Drawn centred on `coordinates`.
 * @property {string} contentKey Changes whenever `content` must be redrawn.
 * @property {string} accessibilityLabel
 * @property {number} [zIndex]
 * @property {() => void} [onPress]
 * @property {(coordinates: Coordinates) => void} [onDragEnd] Makes the marker draggable.
 *
 * @typedef {object} MapViewProps
 * @property {import('react').Ref<{animateToRegion: (region: Region) => void}>} [ref]
 * @property {Region} initialRegion Fitted into the area inside `padding`.
 * @property {MapMarker[]} markers
 * @property {boolean} isDark
 * @property {{top: number, bottom: number}} [padding] Points covered by other views.
 * @property {(region: Region, details: {isGesture: boolean}) => void} [onRegionChange] Called
 *   when movement ends.
 * @property {(coordinates: Coordinates) => void} [onPress]
 * @property {import('react-native').ViewStyle} [style]
 *
 * @typedef {object} DateTimePickerProps Mounted to open the system picker; the parent unmounts it
 *   after either callback.
 * @property {'date' | 'time'} mode
 * @property {string} value `YYYY-MM-DD` or `HH:mm`, with no time zone.
 * @property {string} [minimumDate] `YYYY-MM-DD`.
 * @property {string} [maximumDate] `YYYY-MM-DD`.
 * @property {string} title
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onCancel
 *
 * @typedef {object} HostedPageProps
 * @property {string} url
 * @property {() => void} onLoad
 * @property {() => void} onError
 * @property {import('react-native').ViewStyle} [style]
 *
 * @typedef {{uri: string, name: string, type: 'image/jpeg'}} Photo At most 1600 px and under 1 MB.
 * @typedef {{street: string, city: string, state: string, postalCode: string}} BillingAddress
 * @typedef {'apple_pay' | 'google_pay'} WalletKind
 * @typedef {{kind: WalletKind, token: string, billingAddress: BillingAddress}} WalletToken
 * @typedef {{id: string, title: string, body: string, link: string}} PushMessage
 *
 * @typedef {object} Services
 * @property {{apiUrl: string}} config
 * @property {object} tokenStorage
 * @property {() => Promise<string | null>} tokenStorage.loadToken
 * @property {(token: string) => Promise<void>} tokenStorage.saveToken
 * @property {() => Promise<void>} tokenStorage.clearToken
 * @property {import('redux-persist').Storage} stateStorage
 * @property {object} connectivity
 * @property {(listener: (isConnected: boolean) => void) => () => void} connectivity.subscribe
 *   Reports the current state, then each change.
 * @property {object} location
 * @property {() => Promise<LocationPermission>} location.getPermission
 * @property {() => Promise<LocationPermission>} location.requestPermission
 * @property {() => Promise<Coordinates>} location.getPosition Rejects with `code` `timeout`,
 *   `denied` or `unavailable`.
 * @property {object} device
 * @property {() => 'pt' | 'en'} device.getLanguage
 * @property {() => {appVersion: string, system: string, model: string}} device.getDetails
 * @property {() => Promise<void>} device.openSettings
 * @property {(target: Coordinates & {label: string}) => Promise<void>} device.openDirections
 * @property {(url: string) => Promise<void>} device.openUrl
 * @property {(text: string) => void} device.copyText
 * @property {(theme: 'system' | 'light' | 'dark') => void} device.setTheme Applies to the system's
 *   own views inside the app, such as pickers and share sheets.
 * @property {() => Promise<void>} device.hideSplash
 * @property {object} share Each call resolves to false when the user cancels.
 * @property {(message: string) => Promise<boolean>} share.shareText
 * @property {(file: {name: string, json: string}) => Promise<boolean>} share.shareJsonFile
 * @property {object} calendar
 * @property {(event: {title: string, location: string, notes: string, start: string, end: string})
 *   => Promise<'saved' | 'cancelled' | 'denied'>} calendar.addEvent
 * @property {object} photos
 * @property {(options: {source: 'camera' | 'library', limit: number}) => Promise<Photo[]>}
 *   photos.pickPhotos Resolves to [] when the user cancels. Rejects with `code` `denied` or
 *   `unavailable`.
 * @property {(photo: Photo) => Promise<object>} photos.createFormPart The value to append to a
 *   `FormData`.
 * @property {object} wallet
 * @property {() => Promise<WalletKind | null>} wallet.getAvailableKind
 * @property {(request: {label: string, amountCents: number}) => Promise<{walletToken: WalletToken,
 *   complete: (isSuccess: boolean) => Promise<void>} | null>} wallet.requestPayment Resolves to
 *   null when the user cancels.
 * @property {object} signInBrowser
 * @property {(url: string, redirectUrl: string) => Promise<string | null>} signInBrowser.openSession
 *   Resolves to the final deep link, or null when the user cancels.
 * @property {(liveNotifications: {subscribe: (listener: (message: PushMessage) => void) => () => void})
 *   => PushService} createPushService
 * @property {import('react').ComponentType<MapViewProps>} MapView
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 * @property {import('react').ComponentType<HostedPageProps>} HostedPage
 *
 * @typedef {object} PushService
 * @property {() => Promise<string | null>} register Resolves to the device's push token, or null
 *   when the service has none.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage
 */

export {};
