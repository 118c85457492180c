/**
 * The device services that the app depends on. `src/platform/native` implements them for phones,
 * `dev/preview` for the browser preview and `test/support/platform` for tests.
 *
 * @typedef {object} Platform
 * @property {string} apiUrl Base URL of the server, without a trailing slash.
 * @property {MapService} map
 * @property {LocationService} location
 * @property {NotificationService} notifications
 * @property {BackgroundTaskService} backgroundTask
 * @property {PhotoService} photos
 * @property {import('react').ComponentType<PagerProps>} Pager
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 * @property {(event: CalendarEvent) => Promise<void>} addCalendarEvent Opens the system's event
 *   form, prefilled. Rejects when the form cannot be opened.
 * @property {(file: SharedFile) => Promise<void>} shareFile Opens the system's share sheet.
 * @property {() => void} deleteSharedFiles Deletes what `shareFile` has written to the phone.
 */

/** @typedef {{ lat: number, lng: number }} Coordinates */
/** @typedef {{ center: Coordinates, radiusKm: number }} MapArea */

/**
 * @typedef {object} MapService
 * @property {boolean} isAvailable False without a Mapbox token; `MapView` must then not be mounted.
 * @property {import('react').ComponentType<MapViewProps>} MapView
 */

/**
 * @typedef {object} MapPin
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {string} icon A MaterialCommunityIcons name.
 * @property {string} [label] Short text after the icon, such as a price.
 * @property {string} accessibilityLabel
 */

/**
 * @typedef {object} MapViewProps
 * @property {MapArea} camera The circle to frame. It is compared by value, so the map stays where
 *   the user panned it until the centre or radius changes.
 * @property {number} [cameraRevision] Change it to frame an unchanged `camera` again.
 * @property {{ top?: number, right?: number, bottom?: number, left?: number }} [padding] Edges
 *   covered by other views, in points. It applies whenever `camera` is framed.
 * @property {MapPin[]} [pins] Memoize a long list.
 * @property {boolean} [isClustered] Merges overlapping pins into a count that zooms in on press.
 * @property {string} [highlightedPinId] This pin, or its cluster, is drawn in the accent colour.
 * @property {MapArea} [circle] Drawn as a translucent disc.
 * @property {Coordinates} [userLocation] Drawn as a dot.
 * @property {boolean} [hasCenterPin] Fixes a pin to the centre of the view, to pick a point by
 *   panning. Use it without `padding`.
 * @property {boolean} [isInteractive] Defaults to true. False disables gestures, for previews.
 * @property {number} [attributionOffset] Lifts the logo and attribution by this many points.
 * @property {(pinId: string) => void} [onPinPress]
 * @property {(area: MapArea & { isUserMove: boolean }) => void} [onCameraIdle] Reports the visible
 *   area after each camera move. `isUserMove` is false when a change of `camera` caused the move.
 * @property {string} accessibilityLabel
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style] Must give
 *   the map a size.
 */

/**
 * `denied` can be requested again; `blocked` can only be changed in the system settings.
 *
 * @typedef {'undetermined' | 'granted' | 'denied' | 'blocked'} PermissionStatus
 */

/**
 * `timeout` means that no fix arrived in time or the provider failed.
 *
 * @typedef {{ status: 'found', coordinates: Coordinates }
 *   | { status: 'undetermined' | 'denied' | 'blocked' | 'servicesOff' | 'timeout' }} LocationResult
 */

/**
 * @typedef {object} LocationService
 * @property {(options: { canPrompt: boolean }) => Promise<LocationResult>} getCurrentLocation
 *   Shows the permission dialog only when `canPrompt` is true. Can stay pending for 15 seconds.
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} LocalNotification
 * @property {string} id A notification replaces an earlier one with the same id.
 * @property {string} title
 * @property {string} body
 * @property {Record<string, string>} data Passed to press listeners.
 */

/**
 * @typedef {object} NotificationService
 * @property {() => Promise<PermissionStatus>} getPermission
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {(notification: LocalNotification) => Promise<void>} display
 * @property {(notification: LocalNotification, date: Date) => Promise<void>} schedule `date` must
 *   be in the future.
 * @property {() => Promise<string[]>} getScheduledIds
 * @property {(id: string) => Promise<void>} cancel Removes a displayed or scheduled notification.
 * @property {() => Promise<void>} cancelAll
 * @property {(listener: (data: Record<string, string>) => void) => () => void} subscribeToPresses
 *   Returns the unsubscribe function. A press that launched the app, or that came while there was
 *   no listener, is delivered once to the next listener.
 * @property {() => Promise<void>} openSettings
 */

/**
 * Turns the periodic notification check on and off. `index.js` defines what the task runs.
 *
 * @typedef {object} BackgroundTaskService
 * @property {() => Promise<void>} register Idempotent.
 * @property {() => Promise<void>} unregister Idempotent.
 */

/** @typedef {{ uri: string, width: number, height: number }} LocalPhoto */

/**
 * @typedef {object} PhotoService
 * @property {(options: { limit: number }) => Promise<LocalPhoto[]>} pickPhotos Empty on cancel.
 * @property {(photo: LocalPhoto) => Promise<LocalPhoto>} scaleToJpeg Converts any format,
 *   including HEIC, to a JPEG of at most 2048 pixels a side.
 * @property {(photo: LocalPhoto) => Promise<unknown>} createUploadPart Returns the value for
 *   `FormData.append`, given the result of `scaleToJpeg`.
 */

/**
 * Horizontally swipeable pages, one per child. Each child needs a `key`.
 *
 * @typedef {object} PagerProps
 * @property {number} pageIndex A change scrolls to that page.
 * @property {(pageIndex: number) => void} onPageChange
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 * @property {import('react').ReactNode} children
 */

/**
 * A modal picker that is open while mounted; unmount it in both callbacks. Values are wall-clock
 * strings with no time zone: `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode.
 *
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {string} value
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onDismiss
 */

/**
 * @typedef {object} CalendarEvent
 * @property {string} title
 * @property {Date} start
 * @property {Date} end
 * @property {string} timeZone IANA name.
 * @property {string} location
 * @property {string} [notes]
 */

/** @typedef {{ fileName: string, mimeType: string, content: string }} SharedFile */

export {};
