export interface paths {
    "/activities/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an activity's reviews, newest first. */
        get: operations["list_activity_reviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities/{id}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List an activity's upcoming sessions, full ones included. An archived activity has none, except
         *     for its owner.
         */
        get: operations["list_activity_sessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Ask for a reset code by email.
         * @description The response is the same for a known address, an unknown one, and a request past a rate limit.
         */
        post: operations["request_reset_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an email and password for a token. */
        post: operations["log_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a valid token for one that lasts another 30 days. */
        post: operations["refresh_token"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an account, and for an Organizer its company. */
        post: operations["register_user"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a new password with an emailed code. Every earlier token stops working. */
        post: operations["reset_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the own bookings by start: latest first for the period `past`, otherwise earliest first. */
        get: operations["list_trips"];
        put?: never;
        /** Book places on a session. Too few places is 409 `session_full`, with `remainingCapacity`. */
        post: operations["create_booking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an own booking, also after its activity was archived or its company deleted. */
        get: operations["get_trip"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the party size, at the booking's own price. A refusal leaves the booking as it was. */
        patch: operations["update_booking"];
        trace?: never;
    };
    "/bookings/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a booking before its session starts. Repeating the request changes nothing. */
        post: operations["cancel_booking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a company's storefront. */
        get: operations["get_company"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Set up or edit the caller's storefront. */
        patch: operations["update_company"];
        trace?: never;
    };
    "/companies/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a company's reviews across its activities, newest first. */
        get: operations["list_company_reviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/currencies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the currencies that a company can choose. */
        get: operations["list_currencies"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/follows": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the companies that the caller follows, most recently followed first. */
        get: operations["list_follows"];
        put?: never;
        /** Follow a company. Repeating the request returns the same follow. */
        post: operations["create_follow"];
        /** Stop following a company. It also succeeds if the caller does not follow it. */
        delete: operations["delete_follow"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find up to 10 towns by name, the best match first. */
        get: operations["geocode_name"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find the town nearest to a point. */
        get: operations["geocode_point"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that this instance reaches its database. */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's profile. */
        get: operations["get_me"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change the password. Every earlier token stops working, so the response holds a new one. */
        post: operations["change_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's reviews, newest first. */
        get: operations["list_own_reviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Review one of the caller's completed bookings. */
        post: operations["create_review"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete one of the caller's reviews. Its booking can then be reviewed again. */
        delete: operations["delete_review"];
        options?: never;
        head?: never;
        /** Edit one of the caller's reviews. */
        patch: operations["update_review"];
        trace?: never;
    };
    "/rosters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the own company's sessions with their rosters, for the app to keep offline. */
        get: operations["list_rosters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the own company's sessions of every status, by start. */
        get: operations["list_company_sessions"];
        put?: never;
        /** Schedule a session of an own activity. */
        post: operations["create_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an own session with its roster. */
        get: operations["get_session"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change a session that has not started. A new start or duration notifies its Adventurers. */
        patch: operations["update_session"];
        trace?: never;
    };
    "/sessions/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a session that has not ended, with its bookings. Repeating the request changes nothing. */
        post: operations["cancel_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a photo. It is deleted unless a record refers to it a day later. */
        post: operations["create_upload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a photo or its thumbnail. The random file name is the only access control. */
        get: operations["get_upload_file"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Acknowledgement: {
            /** @description A sentence fit to show. */
            detail: string;
        };
        ActivitySession: components["schemas"]["Session"] & {
            /**
             * Format: uuid
             * @description The caller's active booking of this session.
             */
            bookingId: string | null;
        };
        /** @enum {string} */
        ActivityType: "hiking" | "climbing" | "kayaking" | "cycling" | "camping" | "skiing" | "wildlife" | "other";
        AuthResponse: {
            token: string;
            user: components["schemas"]["User"];
        };
        Booking: {
            /** Format: date-time */
            createdAt: string;
            currency: string;
            /** Format: uuid */
            id: string;
            /** Format: int32 */
            participants: number;
            /** @description The price when the booking was made. */
            pricePerPerson: string;
            /** Format: uuid */
            sessionId: string;
            status: components["schemas"]["BookingStatus"];
            /** Format: uuid */
            userId: string;
        };
        /** @enum {string} */
        BookingStatus: "confirmed" | "cancelled" | "completed";
        CancelSessionRequest: {
            /** @description Shown to the booked Adventurers. */
            reason?: string | null;
        };
        ChangePasswordRequest: {
            /** Format: password */
            currentPassword: string;
            /** Format: password */
            newPassword: string;
        };
        Company: {
            about: string;
            contactEmail?: string | null;
            coverBlurhash?: string | null;
            coverUrl?: string | null;
            /** @description The ISO 4217 code that new activities take. Null until the company has been set up. */
            currency?: string | null;
            /** Format: int32 */
            followerCount: number;
            /** Format: uuid */
            id: string;
            /** @description Whether the caller follows the company. */
            isFollowed: boolean;
            logoUrl?: string | null;
            name: string;
            /** Format: uuid */
            ownerId: string;
            /**
             * Format: double
             * @description The mean of the stars, or 0 while `ratingCount` is 0.
             */
            ratingAvg: number;
            /** Format: int32 */
            ratingCount: number;
        };
        /** @description What a row that links to a company shows. */
        CompanySummary: {
            /** Format: int32 */
            followerCount: number;
            /** Format: uuid */
            id: string;
            logoUrl?: string | null;
            name: string;
            /** Format: double */
            ratingAvg: number;
            /** Format: int32 */
            ratingCount: number;
        };
        CreateBookingRequest: {
            /** @description The price that the Adventurer saw. If it differs, the answer is 409 `price_changed`. */
            expectedPricePerPerson?: string | null;
            /** Format: int32 */
            participants: number;
            /** Format: uuid */
            sessionId: string;
        };
        CreateReviewRequest: {
            /** Format: uuid */
            bookingId: string;
            /** Format: int32 */
            stars: number;
            text?: string;
        };
        CreateSessionRequest: {
            /** Format: uuid */
            activityId: string;
            /** Format: int32 */
            capacity: number;
            /** @description The demand cell that the session answers. */
            demandKey?: string | null;
            /** Format: int32 */
            durationMin: number;
            localStart: components["schemas"]["LocalDateTime"];
        };
        Currency: {
            code: string;
            /** @description The English name. */
            name: string;
        };
        Follow: {
            /** Format: uuid */
            companyId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            userId: string;
        };
        FollowRequest: {
            /** Format: uuid */
            companyId: string;
        };
        ForgotPasswordRequest: {
            /** Format: email */
            email: string;
        };
        GeocodedTown: {
            country: string;
            /** @description ISO 3166-1 alpha-2. */
            countryCode: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            name: string;
            region: string | null;
        };
        Health: {
            status: string;
        };
        /**
         * @description A date and time of day in the activity's time zone.
         * @example 2027-03-21T09:00
         */
        LocalDateTime: string;
        LoginRequest: {
            /** Format: email */
            email: string;
            /** Format: password */
            password: string;
        };
        NearestTown: components["schemas"]["GeocodedTown"] & {
            /** Format: double */
            distanceKm: number;
        };
        Page_ActivitySession: {
            items: (components["schemas"]["Session"] & {
                /**
                 * Format: uuid
                 * @description The caller's active booking of this session.
                 */
                bookingId: string | null;
            })[];
            nextCursor: string | null;
        };
        Page_CompanySummary: {
            items: {
                /** Format: int32 */
                followerCount: number;
                /** Format: uuid */
                id: string;
                logoUrl?: string | null;
                name: string;
                /** Format: double */
                ratingAvg: number;
                /** Format: int32 */
                ratingCount: number;
            }[];
            nextCursor: string | null;
        };
        Page_Currency: {
            items: {
                code: string;
                /** @description The English name. */
                name: string;
            }[];
            nextCursor: string | null;
        };
        Page_GeocodedTown: {
            items: {
                country: string;
                /** @description ISO 3166-1 alpha-2. */
                countryCode: string;
                /** Format: double */
                lat: number;
                /** Format: double */
                lng: number;
                name: string;
                region: string | null;
            }[];
            nextCursor: string | null;
        };
        Page_Review: {
            items: {
                /** Format: uuid */
                activityId: string;
                activityTitle: string;
                authorAvatarUrl?: string | null;
                authorName: string;
                /** Format: uuid */
                bookingId: string;
                /** Format: uuid */
                companyId: string;
                companyName: string;
                /** Format: date-time */
                createdAt: string;
                /** Format: uuid */
                id: string;
                /** Format: int32 */
                stars: number;
                text: string;
                /**
                 * Format: uuid
                 * @description Null once the author has deleted their account.
                 */
                userId?: string | null;
            }[];
            nextCursor: string | null;
        };
        Page_Session: {
            items: {
                /** Format: uuid */
                activityId: string;
                activityTitle: string;
                activityType: components["schemas"]["ActivityType"];
                /** Format: int32 */
                booked: number;
                cancellationReason: string | null;
                /** Format: int32 */
                capacity: number;
                /** Format: uuid */
                companyId: string;
                /** Format: int32 */
                durationMin: number;
                /** Format: uuid */
                id: string;
                localEnd: components["schemas"]["LocalDateTime"];
                localStart: components["schemas"]["LocalDateTime"];
                /** Format: int32 */
                remainingCapacity: number;
                /** Format: date-time */
                start: string;
                status: components["schemas"]["SessionStatus"];
                timeZone: string;
            }[];
            nextCursor: string | null;
        };
        Page_SessionWithRoster: {
            items: (components["schemas"]["Session"] & {
                /** @description The bookings that are not cancelled, oldest first. The capacity bounds the list. */
                roster: components["schemas"]["RosterEntry"][];
            })[];
            nextCursor: string | null;
        };
        Page_Trip: {
            items: (components["schemas"]["Booking"] & {
                activity: components["schemas"]["TripActivity"];
                company: components["schemas"]["TripCompany"];
                review: components["schemas"]["TripReview"] | null;
                session: components["schemas"]["Session"];
            })[];
            nextCursor: string | null;
        };
        Photo: {
            blurhash: string;
            /** Format: uuid */
            id: string;
            /** @description A JPEG of at most 480 pixels a side. */
            thumbnailUrl: string;
            /** @description A JPEG of at most 1920 pixels a side. */
            url: string;
        };
        Problem: {
            /** @description A stable identifier for clients to branch on. */
            code: string;
            /** @description A sentence fit to show. */
            detail: string;
            /** @description One sentence per invalid field, keyed by its path in the request. */
            errors?: {
                [key: string]: string;
            } | null;
            /** @description Set with the code `price_changed`. */
            pricePerPerson?: string | null;
            /**
             * Format: int32
             * @description Set with the code `session_full`.
             */
            remainingCapacity?: number | null;
            /** Format: int32 */
            status: number;
            title: string;
        };
        RatingSummary: {
            /** @description Five entries, from 5 stars to 1. */
            distribution: components["schemas"]["StarCount"][];
            /**
             * Format: double
             * @description The mean of the stars, or 0 while `ratingCount` is 0.
             */
            ratingAvg: number;
            /** Format: int64 */
            ratingCount: number;
        };
        RegisterRequest: {
            /** @description Required for an Organizer, and ignored for an Adventurer. */
            companyName?: string | null;
            displayName: string;
            /** Format: email */
            email: string;
            /**
             * Format: password
             * @description At least one letter and one digit, and at most 71 bytes of UTF-8.
             */
            password: string;
            role: components["schemas"]["Role"];
        };
        ResetPasswordRequest: {
            code: string;
            /** Format: email */
            email: string;
            /** Format: password */
            password: string;
        };
        Review: {
            /** Format: uuid */
            activityId: string;
            activityTitle: string;
            authorAvatarUrl?: string | null;
            authorName: string;
            /** Format: uuid */
            bookingId: string;
            /** Format: uuid */
            companyId: string;
            companyName: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            /** Format: int32 */
            stars: number;
            text: string;
            /**
             * Format: uuid
             * @description Null once the author has deleted their account.
             */
            userId?: string | null;
        };
        ReviewPage: {
            items: components["schemas"]["Review"][];
            nextCursor: string | null;
            /** @description Covers every review, not only this page. */
            summary: components["schemas"]["RatingSummary"];
        };
        /** @enum {string} */
        Role: "adventurer" | "organizer";
        RosterEntry: {
            avatarUrl: string | null;
            /** Format: uuid */
            bookingId: string;
            /** Format: date-time */
            createdAt: string;
            currency: string;
            displayName: string;
            /** Format: int32 */
            participants: number;
            pricePerPerson: string;
        };
        Session: {
            /** Format: uuid */
            activityId: string;
            activityTitle: string;
            activityType: components["schemas"]["ActivityType"];
            /** Format: int32 */
            booked: number;
            cancellationReason: string | null;
            /** Format: int32 */
            capacity: number;
            /** Format: uuid */
            companyId: string;
            /** Format: int32 */
            durationMin: number;
            /** Format: uuid */
            id: string;
            localEnd: components["schemas"]["LocalDateTime"];
            localStart: components["schemas"]["LocalDateTime"];
            /** Format: int32 */
            remainingCapacity: number;
            /** Format: date-time */
            start: string;
            status: components["schemas"]["SessionStatus"];
            timeZone: string;
        };
        /** @enum {string} */
        SessionStatus: "scheduled" | "cancelled" | "completed";
        SessionWithRoster: components["schemas"]["Session"] & {
            /** @description The bookings that are not cancelled, oldest first. The capacity bounds the list. */
            roster: components["schemas"]["RosterEntry"][];
        };
        StarCount: {
            /** Format: int64 */
            count: number;
            /** Format: int32 */
            stars: number;
        };
        Trip: components["schemas"]["Booking"] & {
            activity: components["schemas"]["TripActivity"];
            company: components["schemas"]["TripCompany"];
            review: components["schemas"]["TripReview"] | null;
            session: components["schemas"]["Session"];
        };
        TripActivity: {
            coverPhoto: components["schemas"]["Photo"] | null;
            /** Format: uuid */
            id: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            meetingInstructions: string | null;
            placeName: string;
            title: string;
            type: components["schemas"]["ActivityType"];
        };
        TripCompany: {
            contactEmail: string | null;
            /** Format: uuid */
            id: string;
            isDeleted: boolean;
            logoUrl: string | null;
            name: string;
        };
        TripReview: {
            /** Format: uuid */
            id: string;
            /** Format: int32 */
            stars: number;
            text: string;
        };
        UpdateBookingRequest: {
            /** Format: int32 */
            participants: number;
        };
        /** @description An absent field is left unchanged. `null` removes the contact email, the logo or the cover. */
        UpdateCompanyRequest: {
            about?: string | null;
            /** Format: email */
            contactEmail?: string | null;
            coverUrl?: string | null;
            /** @description A code from `GET /currencies`. Existing activities keep their currency. */
            currency?: string | null;
            logoUrl?: string | null;
            name?: string | null;
        };
        /** @description An absent field is left unchanged. */
        UpdateReviewRequest: {
            /** Format: int32 */
            stars?: number | null;
            text?: string | null;
        };
        UpdateSessionRequest: {
            /**
             * Format: uuid
             * @description Accepted only when unchanged: a session cannot move to another activity.
             */
            activityId?: string | null;
            /**
             * Format: int32
             * @description At least the number of booked places.
             */
            capacity?: number | null;
            /** Format: int32 */
            durationMin?: number | null;
            localStart?: components["schemas"]["LocalDateTime"] | null;
        };
        UploadForm: {
            /**
             * Format: binary
             * @description A JPEG, PNG or WebP image of at most 10 MiB and 64 megapixels.
             */
            file: string;
        };
        User: {
            /** Format: uuid */
            companyId?: string | null;
            /** Format: date-time */
            createdAt: string;
            displayName: string;
            email: string;
            /** Format: uuid */
            id: string;
            pushEnabled: boolean;
            role: components["schemas"]["Role"];
        };
    };
    responses: {
        /** @description The request failed. `code` says why. */
        Problem: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    list_activity_reviews: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_activity_sessions: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ActivitySession"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    request_reset_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ForgotPasswordRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acknowledgement"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    log_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    refresh_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    register_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegisterRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    reset_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetPasswordRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acknowledgement"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_trips: {
        parameters: {
            query?: {
                /** @description `upcoming` is the confirmed bookings whose session has not ended, and `past` is all others. */
                period?: "upcoming" | "past";
                /** @description The first start date, in each session's own time zone. */
                from?: string;
                /** @description The last start date, inclusive. */
                to?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Trip"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    create_booking: {
        parameters: {
            query?: never;
            header?: {
                /** @description Unique per user and booking attempt. A request that repeats it gets the first booking. */
                "Idempotency-Key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateBookingRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    get_trip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trip"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    update_booking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateBookingRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    cancel_booking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    get_company: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    update_company: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateCompanyRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_company_reviews: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_currencies: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Currency"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_follows: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_CompanySummary"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    create_follow: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FollowRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Follow"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    delete_follow: {
        parameters: {
            query: {
                companyId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    geocode_name: {
        parameters: {
            query: {
                /** @description A town's name or its beginning, optionally followed by a region or a country. */
                q: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_GeocodedTown"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    geocode_point: {
        parameters: {
            query: {
                lat: number;
                lng: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NearestTown"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    get_me: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_own_reviews: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Review"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    create_review: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateReviewRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    delete_review: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    update_review: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateReviewRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_rosters: {
        parameters: {
            query?: {
                /** @description The first start date, in each session's own time zone. */
                from?: string;
                /** @description The last start date, inclusive. */
                to?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SessionWithRoster"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_company_sessions: {
        parameters: {
            query?: {
                /** @description The first start date, in each session's own time zone. */
                from?: string;
                /** @description The last start date, inclusive. */
                to?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    create_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateSessionRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    get_session: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionWithRoster"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    update_session: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateSessionRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    cancel_session: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CancelSessionRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    create_upload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["UploadForm"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    get_upload_file: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fileName: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
}
