export interface paths {
    "/activities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the matching activities, the nearest first. */
        get: operations["search_activities"];
        put?: never;
        /** Create an activity and, if given, its first session. Both are saved or neither is. */
        post: operations["create_activity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities/pins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a map pin for every matching activity, in one page. */
        get: operations["list_activity_pins"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an activity. One that is not published is visible to its owner and to those who booked it. */
        get: operations["get_activity"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Edit, publish or archive an activity.
         * @description A new meeting point is announced to everyone who has booked an upcoming session.
         */
        patch: operations["update_activity"];
        trace?: never;
    };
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
    "/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's windows that have not ended, by start date. */
        get: operations["list_availability"];
        put?: never;
        /** Declare a window. An Adventurer has at most 20 that have not ended. */
        post: operations["create_availability"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/availability/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one of the caller's windows. One that has ended is not found. */
        get: operations["get_availability"];
        put?: never;
        post?: never;
        /** Delete a window. It leaves the demand counts when they are next computed. */
        delete: operations["delete_availability"];
        options?: never;
        head?: never;
        /** Edit a window. This does not reset its notification limits. */
        patch: operations["update_availability"];
        trace?: never;
    };
    "/availability/{id}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the bookable sessions that match a window, soonest first. */
        get: operations["list_matching_sessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's blocks, newest first. */
        get: operations["list_blocks"];
        put?: never;
        /** Block a company or the author of a review. Repeating the request returns the same block. */
        post: operations["create_block"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove one of the caller's blocks. A follow that the block ended is not restored. */
        delete: operations["delete_block"];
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
        get: operations["list_bookings"];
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
        get: operations["get_booking"];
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
    "/bookings/{id}/contact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace the note and the phone number of an own booking. An absent or empty one is erased. */
        put: operations["update_booking_contact"];
        post?: never;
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
    "/companies/{id}/activities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a company's activities, the newest first. Only its owner sees unpublished ones. */
        get: operations["list_company_activities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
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
    "/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get everything that the caller's Dashboard shows. */
        get: operations["get_dashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/demand": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List demand cells: nearby, uncovered and large ones first. */
        get: operations["list_demand"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/demand/weeks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Total the uncovered nearby cells by week. A week without any is left out. */
        get: operations["list_demand_weeks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/demand/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one cell. A hidden cell and an unknown key both answer 404. */
        get: operations["get_demand_cell"];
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
        /**
         * Delete the caller's account.
         * @description Future bookings are cancelled and reviews are anonymized. For an Organizer, activities are
         *     archived and future sessions are cancelled, with notice to those who booked.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /** Change the caller's name, photo or push setting. */
        patch: operations["update_me"];
        trace?: never;
    };
    "/me/deletion-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count what deleting the caller's account would cancel. */
        get: operations["get_deletion_preview"];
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
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Register a device. A token belongs to the account that registered it last. */
        post: operations["register_push_token"];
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
    "/me/statistics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the caller's trips, reviews and follows. */
        get: operations["get_statistics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's notifications, newest first. */
        get: operations["list_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read-all": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark all of the caller's notifications as read. */
        post: operations["mark_all_notifications_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark one of the caller's notifications as read. */
        post: operations["mark_notification_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the company's proposals, newest first. */
        get: operations["list_proposals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push-tokens": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Remove a device. An unknown token gets the same answer.
         * @description The push token itself is the credential, so that a phone that logged out offline can still
         *     remove it.
         */
        delete: operations["unregister_push_token"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Report an activity, a company or a review to the operator.
         * @description While the caller's report of the target is open, repeating the request updates that report.
         */
        post: operations["create_report"];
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
        /** Get a review that the caller wrote, or one of the caller's company that is not hidden. */
        get: operations["get_review"];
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
    "/reviews/{id}/reply": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Write or replace the reply to a review of the caller's company.
         * @description The author is notified of the first reply only.
         */
        put: operations["save_reply"];
        post?: never;
        /** Remove the reply to a review of the caller's company. It also succeeds if there is none. */
        delete: operations["delete_reply"];
        options?: never;
        head?: never;
        patch?: never;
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
        /**
         * Schedule a session of an own activity or, with `repeat`, a series: all of its sessions or none.
         *     The answer is the earliest session.
         */
        post: operations["create_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel several sessions with one reason: all of them or none. Those that are already cancelled
         *     stay as they are.
         */
        post: operations["cancel_sessions"];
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
        /**
         * Change a session that has not started, or the walk-ins of one that has not ended. A new start or
         *     duration notifies its Adventurers.
         */
        patch: operations["update_session"];
        trace?: never;
    };
    "/sessions/{id}/announcements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send a message to everyone who is booked on an own session, until it ends.
         * @description The limits per session are 5 an hour and 20 in all. Repeating the latest text within 10 minutes
         *     sends nothing.
         */
        post: operations["send_announcement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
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
    "/sessions/{id}/following": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count what cancelling an own session with `includeFollowing` would cancel. */
        get: operations["count_following_sessions"];
        put?: never;
        post?: never;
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
    "/waitlist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the own entries for upcoming sessions of published activities, by start. */
        get: operations["list_waitlist_entries"];
        put?: never;
        /** Wait for places on a session that the party does not fit. Joining again sets the party size. */
        post: operations["join_waitlist"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/waitlist/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Leave a waitlist. */
        delete: operations["leave_waitlist"];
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
        Activity: {
            company: components["schemas"]["CompanySummary"];
            /** Format: uuid */
            companyId: string;
            coverPhoto: components["schemas"]["Photo"] | null;
            /** @description ISO 4217. It is the company's currency at the time the activity was created. */
            currency: string;
            /** @description The demand cell that the activity was created to answer. Only its owner receives it. */
            demandKey: string | null;
            description: string;
            difficulty: components["schemas"]["Difficulty"];
            /** Format: uuid */
            id: string;
            /** @description The operator has hidden it or its company. Only its owner receives it. */
            isHidden: boolean;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            meetingInstructions: string | null;
            photoUrls: string[];
            /** @description The cover first. */
            photos: components["schemas"]["Photo"][];
            placeName: string;
            pricePerPerson: string;
            /**
             * Format: uuid
             * @description The first proposal that the activity made.
             */
            proposalId: string | null;
            /** Format: double */
            ratingAvg: number;
            /** Format: int32 */
            ratingCount: number;
            status: components["schemas"]["ActivityStatus"];
            /** @description The IANA time zone of the meeting point. */
            timeZone: string;
            title: string;
            type: components["schemas"]["ActivityType"];
        };
        ActivityPin: {
            currency: string;
            /** Format: uuid */
            id: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            pricePerPerson: string;
            title: string;
            type: components["schemas"]["ActivityType"];
        };
        ActivitySession: components["schemas"]["Session"] & {
            /**
             * Format: uuid
             * @description The caller's active booking of this session.
             */
            bookingId: string | null;
        };
        /** @enum {string} */
        ActivityStatus: "draft" | "published" | "archived";
        ActivitySummary: {
            coverPhoto: components["schemas"]["Photo"] | null;
            currency: string;
            difficulty: components["schemas"]["Difficulty"];
            /**
             * Format: double
             * @description From the centre of the search. Absent outside a search.
             */
            distanceKm?: number | null;
            /** Format: uuid */
            id: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            nextSession: components["schemas"]["NextSession"] | null;
            placeName: string;
            pricePerPerson: string;
            /** Format: double */
            ratingAvg: number;
            /** Format: int32 */
            ratingCount: number;
            status: components["schemas"]["ActivityStatus"];
            timeZone: string;
            title: string;
            type: components["schemas"]["ActivityType"];
        };
        /** @enum {string} */
        ActivityType: "hiking" | "climbing" | "kayaking" | "cycling" | "camping" | "skiing" | "wildlife" | "other";
        Announcement: {
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            text: string;
        };
        AuthResponse: {
            token: string;
            user: components["schemas"]["User"];
        };
        Availability: {
            /** Format: date */
            endDate: string;
            /** Format: uuid */
            id: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /**
             * Format: int64
             * @description The number of activities with a bookable session that matches this window.
             */
            matchingActivityCount: number;
            note: string | null;
            placeName: string;
            /** Format: int32 */
            radiusKm: number;
            /** Format: date */
            startDate: string;
            types: components["schemas"]["ActivityType"][];
            /** Format: uuid */
            userId: string;
        };
        /** @description It carries no user id, so a block reveals no more about an author than their name on a review. */
        Block: {
            /**
             * Format: uuid
             * @description Null for the block of an author.
             */
            companyId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            /** @description The name of the company, or the display name of the author. */
            name: string;
        };
        /** @enum {string} */
        BlockTargetType: "company" | "review";
        BookedActivity: {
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
        BookedCompany: {
            contactEmail: string | null;
            /** Format: uuid */
            id: string;
            isDeleted: boolean;
            logoUrl: string | null;
            name: string;
        };
        Booking: {
            /** Format: date-time */
            createdAt: string;
            currency: string;
            /** Format: uuid */
            id: string;
            /** @description For the Organizer. */
            note: string | null;
            /** Format: int32 */
            participants: number;
            /** @description For the Organizer, as it was typed. */
            phone: string | null;
            /** @description The price when the booking was made. */
            pricePerPerson: string;
            /** Format: uuid */
            sessionId: string;
            status: components["schemas"]["BookingStatus"];
            /** Format: uuid */
            userId: string;
        };
        BookingDetails: components["schemas"]["Booking"] & {
            activity: components["schemas"]["BookedActivity"];
            /** @description Newest first. A cancelled booking has none. */
            announcements: components["schemas"]["Announcement"][];
            company: components["schemas"]["BookedCompany"];
            review: components["schemas"]["BookingReview"] | null;
            session: components["schemas"]["Session"];
        };
        BookingReview: {
            /** Format: uuid */
            id: string;
            /** Format: int32 */
            stars: number;
            text: string;
        };
        /** @enum {string} */
        BookingStatus: "confirmed" | "cancelled" | "completed";
        CancelSessionRequest: {
            /** @description Also cancels the later sessions of its series. */
            includeFollowing?: boolean;
            /** @description Shown to the booked Adventurers. */
            reason?: string | null;
        };
        CancelSessionsRequest: {
            /** @description Shown to the booked Adventurers. */
            reason?: string | null;
            sessionIds: string[];
        };
        CancellationPreview: {
            /** Format: int64 */
            bookingCount: number;
            /** Format: int64 */
            sessionCount: number;
            /** Format: int64 */
            walkInCount: number;
        };
        ChangePasswordRequest: {
            /** Format: password */
            currentPassword: string;
            /** Format: password */
            newPassword: string;
        };
        Company: {
            about: string;
            /**
             * Format: uuid
             * @description The caller's block of the company.
             */
            blockId?: string | null;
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
            /** @description The operator has hidden it. Only its owner receives it. */
            isHidden: boolean;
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
        /** @enum {string} */
        ContentType: "activity" | "company" | "review";
        CreateActivityRequest: {
            /** @description The demand cell that the activity answers. */
            demandKey?: string | null;
            description?: string;
            difficulty: components["schemas"]["Difficulty"];
            firstSession?: components["schemas"]["SessionSchedule"] | null;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            meetingInstructions?: string | null;
            /** @description URLs of the caller's own uploads, the cover first. */
            photoUrls?: string[];
            placeName: string;
            /** @description 0 to 100000000, with no more decimal places than the company's currency has. */
            pricePerPerson: string;
            status?: components["schemas"]["InitialStatus"];
            title: string;
            type: components["schemas"]["ActivityType"];
        };
        CreateAvailabilityRequest: {
            /**
             * Format: date
             * @description From today to 180 days ahead, in the time zone of the centre.
             */
            endDate: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /** @description Shown to its author only. */
            note?: string | null;
            /** @description Defaults to the nearest town. */
            placeName?: string | null;
            /** Format: int32 */
            radiusKm: number;
            /** Format: date */
            startDate: string;
            types: components["schemas"]["ActivityType"][];
        };
        CreateBlockRequest: {
            /** Format: uuid */
            targetId: string;
            /** @description `review` blocks the author of that review. */
            targetType: components["schemas"]["BlockTargetType"];
        };
        CreateBookingRequest: {
            /** @description The price that the Adventurer saw. If it differs, the answer is 409 `price_changed`. */
            expectedPricePerPerson?: string | null;
            note?: string | null;
            /** Format: int32 */
            participants: number;
            phone?: string | null;
            /** Format: uuid */
            sessionId: string;
        };
        CreateReportRequest: {
            details?: string;
            reason: components["schemas"]["ReportReason"];
            /** Format: uuid */
            targetId: string;
            targetType: components["schemas"]["ContentType"];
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
            repeat?: components["schemas"]["RepeatRule"] | null;
        };
        Currency: {
            code: string;
            /** @description The English name. */
            name: string;
        };
        Dashboard: {
            companyName: string;
            firstSteps: components["schemas"]["FirstSteps"];
            newReviews: components["schemas"]["Review"][];
            newestBookings: components["schemas"]["NewestBooking"][];
            /** @description Demand cells near the company's activities that no session covers. */
            openDemandCount: number;
            /**
             * Format: date
             * @description In the time zone of the company's newest activity.
             */
            today: string;
            /**
             * Format: int64
             * @description Bookings on the sessions that start within the next 7 days.
             */
            upcomingBookingCount: number;
            week: components["schemas"]["WeekOccupancy"];
        };
        DayOccupancy: {
            /** Format: int64 */
            booked: number;
            /** Format: int64 */
            capacity: number;
            /** Format: date */
            date: string;
        };
        DeleteAccountRequest: {
            /** Format: password */
            password: string;
        };
        DeletionPreview: {
            /**
             * Format: int64
             * @description The future bookings of the caller, or of the caller's company.
             */
            bookingCount: number;
            /**
             * Format: int64
             * @description The future sessions of the caller's company.
             */
            sessionCount: number;
        };
        DemandCell: {
            /** Format: int32 */
            adventurerCount: number;
            /** @example 60.5_5.5 */
            areaCell: string;
            /**
             * Format: date
             * @description The day on which most are free, if at least 3 are.
             */
            bestDay: string | null;
            covered: boolean;
            coveredByOwnCompany: boolean;
            /**
             * Format: double
             * @description From the company's nearest activity, or from the point in the query, to the cell's centre.
             */
            distanceKm: number | null;
            isNearby: boolean;
            /** @example kayaking_60.5_5.5_2027-07-19 */
            key: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            town: components["schemas"]["DemandTown"];
            type: components["schemas"]["ActivityType"];
            /** Format: date */
            weekEnd: string;
            /** Format: date */
            weekStart: string;
        };
        DemandPage: components["schemas"]["Page_DemandCell"] & {
            /**
             * Format: date-time
             * @description When the counts were computed; null before the first run. Coverage is always current.
             */
            computedAt: string | null;
            /** @description False for a company with no activities that gave no `lat` and `lng`. No cell is nearby then. */
            hasOrigin: boolean;
        };
        DemandTown: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            name: string;
        };
        DemandWeek: {
            /**
             * Format: int32
             * @description The sum over the week's uncovered nearby cells. An Adventurer counts once in each cell.
             */
            adventurerCount: number;
            /** Format: date */
            weekStart: string;
        };
        /** @enum {string} */
        Difficulty: "easy" | "moderate" | "hard";
        /** @description What the company has done so far. */
        FirstSteps: {
            hasBooking: boolean;
            hasPublishedActivity: boolean;
            hasSession: boolean;
            isSetUp: boolean;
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
        /** @enum {string} */
        InitialStatus: "draft" | "published";
        JoinWaitlistRequest: {
            /** Format: int32 */
            participants: number;
            /** Format: uuid */
            sessionId: string;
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
        MatchingActivity: {
            coverPhoto: components["schemas"]["Photo"] | null;
            currency: string;
            /** Format: uuid */
            id: string;
            pricePerPerson: string;
            title: string;
            type: components["schemas"]["ActivityType"];
        };
        MatchingSession: {
            activity: components["schemas"]["MatchingActivity"];
            /**
             * Format: uuid
             * @description The caller's active booking of this session.
             */
            bookingId: string | null;
            /**
             * Format: double
             * @description From the window's centre to the meeting point.
             */
            distanceKm: number;
            /** Format: uuid */
            id: string;
            /**
             * @description An Organizer proposed it for a demand cell that the window is counted in. It may then lie
             *     outside the window's radius or dates.
             */
            isResponse: boolean;
            localStart: components["schemas"]["LocalDateTime"];
            /** Format: int32 */
            remainingCapacity: number;
            /** Format: date-time */
            start: string;
            timeZone: string;
        };
        NearestTown: components["schemas"]["GeocodedTown"] & {
            /** Format: double */
            distanceKm: number;
        };
        NewestBooking: {
            activityTitle: string;
            avatarUrl?: string | null;
            /** Format: date-time */
            createdAt: string;
            displayName: string;
            /** Format: uuid */
            id: string;
            localStart: components["schemas"]["LocalDateTime"];
            /** Format: int32 */
            participants: number;
            /** Format: uuid */
            sessionId: string;
        };
        NextSession: {
            /** Format: int32 */
            durationMin: number;
            /** Format: uuid */
            id: string;
            localStart: components["schemas"]["LocalDateTime"];
            /** Format: int32 */
            remainingCapacity: number;
            /** Format: date-time */
            start: string;
        };
        /** @enum {string} */
        NotificationKind: "booking_confirmed" | "booking_cancelled" | "session_cancelled" | "session_changed" | "review_reply" | "new_activity" | "availability_match" | "announcement" | "waitlist_opening" | "waitlist_cancelled";
        NotificationPage: components["schemas"]["Page_Notification"] & {
            /** @description The user's toggle, so that a polling device knows whether to show these events. */
            pushEnabled: boolean;
            /** Format: int64 */
            unreadCount: number;
        };
        Page_ActivityPin: {
            items: {
                currency: string;
                /** Format: uuid */
                id: string;
                /** Format: double */
                lat: number;
                /** Format: double */
                lng: number;
                pricePerPerson: string;
                title: string;
                type: components["schemas"]["ActivityType"];
            }[];
            nextCursor: string | null;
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
        Page_ActivitySummary: {
            items: {
                coverPhoto: components["schemas"]["Photo"] | null;
                currency: string;
                difficulty: components["schemas"]["Difficulty"];
                /**
                 * Format: double
                 * @description From the centre of the search. Absent outside a search.
                 */
                distanceKm?: number | null;
                /** Format: uuid */
                id: string;
                /** Format: double */
                lat: number;
                /** Format: double */
                lng: number;
                nextSession: components["schemas"]["NextSession"] | null;
                placeName: string;
                pricePerPerson: string;
                /** Format: double */
                ratingAvg: number;
                /** Format: int32 */
                ratingCount: number;
                status: components["schemas"]["ActivityStatus"];
                timeZone: string;
                title: string;
                type: components["schemas"]["ActivityType"];
            }[];
            nextCursor: string | null;
        };
        Page_Availability: {
            items: {
                /** Format: date */
                endDate: string;
                /** Format: uuid */
                id: string;
                /** Format: double */
                lat: number;
                /** Format: double */
                lng: number;
                /**
                 * Format: int64
                 * @description The number of activities with a bookable session that matches this window.
                 */
                matchingActivityCount: number;
                note: string | null;
                placeName: string;
                /** Format: int32 */
                radiusKm: number;
                /** Format: date */
                startDate: string;
                types: components["schemas"]["ActivityType"][];
                /** Format: uuid */
                userId: string;
            }[];
            nextCursor: string | null;
        };
        Page_Block: {
            items: {
                /**
                 * Format: uuid
                 * @description Null for the block of an author.
                 */
                companyId: string | null;
                /** Format: date-time */
                createdAt: string;
                /** Format: uuid */
                id: string;
                /** @description The name of the company, or the display name of the author. */
                name: string;
            }[];
            nextCursor: string | null;
        };
        Page_BookingDetails: {
            items: (components["schemas"]["Booking"] & {
                activity: components["schemas"]["BookedActivity"];
                /** @description Newest first. A cancelled booking has none. */
                announcements: components["schemas"]["Announcement"][];
                company: components["schemas"]["BookedCompany"];
                review: components["schemas"]["BookingReview"] | null;
                session: components["schemas"]["Session"];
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
        Page_DemandCell: {
            items: {
                /** Format: int32 */
                adventurerCount: number;
                /** @example 60.5_5.5 */
                areaCell: string;
                /**
                 * Format: date
                 * @description The day on which most are free, if at least 3 are.
                 */
                bestDay: string | null;
                covered: boolean;
                coveredByOwnCompany: boolean;
                /**
                 * Format: double
                 * @description From the company's nearest activity, or from the point in the query, to the cell's centre.
                 */
                distanceKm: number | null;
                isNearby: boolean;
                /** @example kayaking_60.5_5.5_2027-07-19 */
                key: string;
                /** Format: double */
                lat: number;
                /** Format: double */
                lng: number;
                town: components["schemas"]["DemandTown"];
                type: components["schemas"]["ActivityType"];
                /** Format: date */
                weekEnd: string;
                /** Format: date */
                weekStart: string;
            }[];
            nextCursor: string | null;
        };
        Page_DemandWeek: {
            items: {
                /**
                 * Format: int32
                 * @description The sum over the week's uncovered nearby cells. An Adventurer counts once in each cell.
                 */
                adventurerCount: number;
                /** Format: date */
                weekStart: string;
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
        Page_MatchingSession: {
            items: {
                activity: components["schemas"]["MatchingActivity"];
                /**
                 * Format: uuid
                 * @description The caller's active booking of this session.
                 */
                bookingId: string | null;
                /**
                 * Format: double
                 * @description From the window's centre to the meeting point.
                 */
                distanceKm: number;
                /** Format: uuid */
                id: string;
                /**
                 * @description An Organizer proposed it for a demand cell that the window is counted in. It may then lie
                 *     outside the window's radius or dates.
                 */
                isResponse: boolean;
                localStart: components["schemas"]["LocalDateTime"];
                /** Format: int32 */
                remainingCapacity: number;
                /** Format: date-time */
                start: string;
                timeZone: string;
            }[];
            nextCursor: string | null;
        };
        Page_Notification: {
            items: {
                body: string;
                /** Format: date-time */
                createdAt: string;
                /** Format: uuid */
                id: string;
                kind: components["schemas"]["NotificationKind"];
                read: boolean;
                /**
                 * Format: uuid
                 * @description A review for `review_reply`. An activity for `new_activity`, `availability_match` and the
                 *     waitlist kinds. Otherwise a booking.
                 */
                targetId: string;
                title: string;
                /** Format: uuid */
                userId: string;
            }[];
            nextCursor: string | null;
        };
        Page_Proposal: {
            items: {
                /** Format: uuid */
                activityId: string;
                activityTitle: string;
                /** Format: uuid */
                companyId: string;
                /** Format: date-time */
                createdAt: string;
                demandKey: string;
                /** Format: uuid */
                id: string;
                /** @description The activity's sessions in that week, except cancelled ones. */
                sessions: components["schemas"]["ProposalSession"][];
                townName: string;
                type: components["schemas"]["ActivityType"];
                /** Format: date */
                weekEnd: string;
                /** Format: date */
                weekStart: string;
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
                /** @description The operator has hidden it. Only its author receives it, and it counts towards no rating. */
                isHidden: boolean;
                /** @description The public reply of the company. */
                reply?: string | null;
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
                /**
                 * Format: int32
                 * @description The participants of the active bookings plus `walkInCount`.
                 */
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
                /**
                 * Format: uuid
                 * @description Shared by the sessions that one repeat rule created.
                 */
                seriesId: string | null;
                /** Format: date-time */
                start: string;
                status: components["schemas"]["SessionStatus"];
                timeZone: string;
                /**
                 * Format: int32
                 * @description The places of guests who booked with the Organizer directly.
                 */
                walkInCount: number;
            }[];
            nextCursor: string | null;
        };
        Page_SessionWithRoster: {
            items: (components["schemas"]["Session"] & {
                /** @description Newest first. */
                announcements: components["schemas"]["Announcement"][];
                /** @description The bookings that are not cancelled, oldest first. The capacity bounds the list. */
                roster: components["schemas"]["RosterEntry"][];
                waitlist: components["schemas"]["WaitlistSize"];
            })[];
            nextCursor: string | null;
        };
        Page_WaitlistEntry: {
            items: {
                /** Format: uuid */
                id: string;
                /** Format: int32 */
                participants: number;
                session: components["schemas"]["Session"];
            }[];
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
        Proposal: {
            /** Format: uuid */
            activityId: string;
            activityTitle: string;
            /** Format: uuid */
            companyId: string;
            /** Format: date-time */
            createdAt: string;
            demandKey: string;
            /** Format: uuid */
            id: string;
            /** @description The activity's sessions in that week, except cancelled ones. */
            sessions: components["schemas"]["ProposalSession"][];
            townName: string;
            type: components["schemas"]["ActivityType"];
            /** Format: date */
            weekEnd: string;
            /** Format: date */
            weekStart: string;
        };
        ProposalSession: {
            /** Format: int32 */
            booked: number;
            /** Format: int32 */
            capacity: number;
            /** Format: uuid */
            id: string;
            localStart: components["schemas"]["LocalDateTime"];
        };
        PushTokenRequest: {
            token: string;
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
        /** @description One session on each of `weekdays` from the date of `localStart` to `endDate`, at most 400. */
        RepeatRule: {
            /**
             * Format: date
             * @description Inclusive.
             */
            endDate: string;
            weekdays: components["schemas"]["Weekday"][];
        };
        Report: {
            /** Format: date-time */
            createdAt: string;
            details: string;
            /** Format: uuid */
            id: string;
            reason: components["schemas"]["ReportReason"];
            /** Format: uuid */
            targetId: string;
            targetType: components["schemas"]["ContentType"];
        };
        /** @enum {string} */
        ReportReason: "spam" | "offensive" | "misleading" | "unsafe" | "other";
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
            /** @description The operator has hidden it. Only its author receives it, and it counts towards no rating. */
            isHidden: boolean;
            /** @description The public reply of the company. */
            reply?: string | null;
            /** Format: int32 */
            stars: number;
            text: string;
            /**
             * Format: uuid
             * @description Null once the author has deleted their account.
             */
            userId?: string | null;
        };
        ReviewPage: components["schemas"]["Page_Review"] & {
            /** @description Covers every review that is not hidden, including those of authors whom the caller blocks. */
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
            note: string | null;
            /** Format: int32 */
            participants: number;
            phone: string | null;
            pricePerPerson: string;
        };
        SaveReplyRequest: {
            text: string;
        };
        SendAnnouncementRequest: {
            text: string;
        };
        Session: {
            /** Format: uuid */
            activityId: string;
            activityTitle: string;
            activityType: components["schemas"]["ActivityType"];
            /**
             * Format: int32
             * @description The participants of the active bookings plus `walkInCount`.
             */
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
            /**
             * Format: uuid
             * @description Shared by the sessions that one repeat rule created.
             */
            seriesId: string | null;
            /** Format: date-time */
            start: string;
            status: components["schemas"]["SessionStatus"];
            timeZone: string;
            /**
             * Format: int32
             * @description The places of guests who booked with the Organizer directly.
             */
            walkInCount: number;
        };
        SessionSchedule: {
            /** Format: int32 */
            capacity: number;
            /** Format: int32 */
            durationMin: number;
            localStart: components["schemas"]["LocalDateTime"];
        };
        /** @enum {string} */
        SessionStatus: "scheduled" | "cancelled" | "completed";
        SessionWithRoster: components["schemas"]["Session"] & {
            /** @description Newest first. */
            announcements: components["schemas"]["Announcement"][];
            /** @description The bookings that are not cancelled, oldest first. The capacity bounds the list. */
            roster: components["schemas"]["RosterEntry"][];
            waitlist: components["schemas"]["WaitlistSize"];
        };
        StarCount: {
            /** Format: int64 */
            count: number;
            /** Format: int32 */
            stars: number;
        };
        Statistics: {
            /**
             * Format: int64
             * @description Confirmed and completed bookings.
             */
            bookingCount: number;
            /** Format: int64 */
            followCount: number;
            /** Format: int64 */
            reviewCount: number;
        };
        /** @description An absent field keeps its value. */
        UpdateActivityRequest: {
            description?: string | null;
            difficulty?: components["schemas"]["Difficulty"] | null;
            /** Format: double */
            lat?: number | null;
            /** Format: double */
            lng?: number | null;
            /** @description `null` or an empty string removes them. */
            meetingInstructions?: string | null;
            /** @description Replaces all photos. URLs of the caller's own uploads, the cover first. */
            photoUrls?: string[] | null;
            placeName?: string | null;
            /** @description 0 to 100000000, with no more decimal places than the activity's currency has. */
            pricePerPerson?: string | null;
            status?: components["schemas"]["ActivityStatus"] | null;
            title?: string | null;
            type?: components["schemas"]["ActivityType"] | null;
        };
        /** @description An absent field keeps its value. The limits are those of `CreateAvailabilityRequest`. */
        UpdateAvailabilityRequest: {
            /** Format: date */
            endDate?: string | null;
            /** Format: double */
            lat?: number | null;
            /** Format: double */
            lng?: number | null;
            note?: string | null;
            placeName?: string | null;
            /** Format: int32 */
            radiusKm?: number | null;
            /** Format: date */
            startDate?: string | null;
            types?: components["schemas"]["ActivityType"][] | null;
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
        UpdateContactRequest: {
            note?: string | null;
            phone?: string | null;
        };
        /** @description An absent field keeps its value. */
        UpdateMeRequest: {
            /** @description The URL of one of the caller's uploads, or `null` to remove the photo. */
            avatarUrl?: string | null;
            displayName?: string | null;
            pushEnabled?: boolean | null;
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
            /**
             * Format: int32
             * @description At most the capacity less the places of the bookings.
             */
            walkInCount?: number | null;
        };
        UploadForm: {
            /**
             * Format: binary
             * @description A JPEG, PNG or WebP image of at most 10 MiB and 64 megapixels.
             */
            file: string;
        };
        User: {
            avatarUrl?: string | null;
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
        WaitlistEntry: {
            /** Format: uuid */
            id: string;
            /** Format: int32 */
            participants: number;
            session: components["schemas"]["Session"];
        };
        WaitlistSize: {
            /**
             * Format: int64
             * @description The sum of the party sizes.
             */
            participantCount: number;
            /** Format: int64 */
            partyCount: number;
        };
        /** @description Seats in the week of `today`, Monday to Sunday. */
        WeekOccupancy: {
            /** Format: int64 */
            booked: number;
            /** Format: int64 */
            capacity: number;
            days: components["schemas"]["DayOccupancy"][];
            /** Format: date */
            start: string;
        };
        /** @enum {string} */
        Weekday: "mon" | "tue" | "wed" | "thu" | "fri" | "sat" | "sun";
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
    search_activities: {
        parameters: {
            query: {
                lat: number;
                lng: number;
                /** @description In km. */
                radius?: number;
                type?: components["schemas"]["ActivityType"];
                /** @description The first day on which a session may start, in the activity's time zone. */
                from?: string;
                /** @description The last day on which a session may start, in the activity's time zone. */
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
                    "application/json": components["schemas"]["Page_ActivitySummary"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    create_activity: {
        parameters: {
            query?: never;
            header?: {
                /** @description Unique per user and attempt. A request that repeats it gets the record of the first one. */
                "Idempotency-Key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateActivityRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Activity"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_activity_pins: {
        parameters: {
            query: {
                lat: number;
                lng: number;
                /** @description In km. */
                radius?: number;
                type?: components["schemas"]["ActivityType"];
                /** @description The first day on which a session may start, in the activity's time zone. */
                from?: string;
                /** @description The last day on which a session may start, in the activity's time zone. */
                to?: string;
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
                    "application/json": components["schemas"]["Page_ActivityPin"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    get_activity: {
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
                    "application/json": components["schemas"]["Activity"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    update_activity: {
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
                "application/json": components["schemas"]["UpdateActivityRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Activity"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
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
    list_availability: {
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
                    "application/json": components["schemas"]["Page_Availability"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    create_availability: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateAvailabilityRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Availability"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    get_availability: {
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
                    "application/json": components["schemas"]["Availability"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    delete_availability: {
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
    update_availability: {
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
                "application/json": components["schemas"]["UpdateAvailabilityRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Availability"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_matching_sessions: {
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
                    "application/json": components["schemas"]["Page_MatchingSession"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_blocks: {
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
                    "application/json": components["schemas"]["Page_Block"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    create_block: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateBlockRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Block"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    delete_block: {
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
    list_bookings: {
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
                    "application/json": components["schemas"]["Page_BookingDetails"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    create_booking: {
        parameters: {
            query?: never;
            header?: {
                /** @description Unique per user and attempt. A request that repeats it gets the record of the first one. */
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
    get_booking: {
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
                    "application/json": components["schemas"]["BookingDetails"];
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
    update_booking_contact: {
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
                "application/json": components["schemas"]["UpdateContactRequest"];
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
    list_company_activities: {
        parameters: {
            query?: {
                /** @description Without it, every status that the caller may see. */
                status?: components["schemas"]["ActivityStatus"];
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
                    "application/json": components["schemas"]["Page_ActivitySummary"];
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
    get_dashboard: {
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
                    "application/json": components["schemas"]["Dashboard"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_demand: {
        parameters: {
            query?: {
                type?: components["schemas"]["ActivityType"];
                /** @description Selects the weeks that end on or after this date. */
                from?: string;
                /** @description Selects the weeks that start on or before this date. */
                to?: string;
                /** @description With `lng`, the point to measure from instead of the company's activities. */
                lat?: number;
                lng?: number;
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
                    "application/json": components["schemas"]["DemandPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_demand_weeks: {
        parameters: {
            query?: {
                type?: components["schemas"]["ActivityType"];
                /** @description Selects the weeks that end on or after this date. */
                from?: string;
                /** @description Selects the weeks that start on or before this date. */
                to?: string;
                /** @description With `lng`, the point to measure from instead of the company's activities. */
                lat?: number;
                lng?: number;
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
                    "application/json": components["schemas"]["Page_DemandWeek"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    get_demand_cell: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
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
                    "application/json": components["schemas"]["DemandCell"];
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
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeleteAccountRequest"];
            };
        };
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
    update_me: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateMeRequest"];
            };
        };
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
    get_deletion_preview: {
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
                    "application/json": components["schemas"]["DeletionPreview"];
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
    register_push_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenRequest"];
            };
        };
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
    get_statistics: {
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
                    "application/json": components["schemas"]["Statistics"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    list_notifications: {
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
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    mark_all_notifications_read: {
        parameters: {
            query?: never;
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
    mark_notification_read: {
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
    list_proposals: {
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
                    "application/json": components["schemas"]["Page_Proposal"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    unregister_push_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenRequest"];
            };
        };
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
    create_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateReportRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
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
    get_review: {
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
    save_reply: {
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
                "application/json": components["schemas"]["SaveReplyRequest"];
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
    delete_reply: {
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
            header?: {
                /** @description Unique per user and attempt. A request that repeats it gets the record of the first one. */
                "Idempotency-Key"?: string | null;
            };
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
    cancel_sessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CancelSessionsRequest"];
            };
        };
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
    send_announcement: {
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
                "application/json": components["schemas"]["SendAnnouncementRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Announcement"];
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
    count_following_sessions: {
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
                    "application/json": components["schemas"]["CancellationPreview"];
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
    list_waitlist_entries: {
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
                    "application/json": components["schemas"]["Page_WaitlistEntry"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    join_waitlist: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JoinWaitlistRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WaitlistEntry"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    leave_waitlist: {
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
}
