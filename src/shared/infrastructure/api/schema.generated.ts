// Generated from server/openapi.json by `npm run generate`.
export interface paths {
    "/api/v1/account/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Block sign-in, revoke every session, cancel mandates and schedule the erasure. */
        post: operations["request_deletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/account/deletion-terms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Say what a deletion requested now would keep. */
        get: operations["get_deletion_terms"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/account/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change the e-mail address, and send a confirmation code to the new one. */
        put: operations["change_email"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/account/exports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start packing the caller's data into a ZIP file. */
        post: operations["create_data_export"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/account/exports/{export_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an export's state, and its download URL once it is ready. */
        get: operations["get_data_export"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change the password, revoke every session and start a new one. */
        put: operations["change_password"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/account/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace the caller's name and phone. */
        put: operations["update_profile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/account/retained-contracts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the records of the caller's contracts whose other party deleted their account. */
        get: operations["list_retained_contracts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/confirm-email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm the e-mail address with its code. */
        post: operations["confirm_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/confirmation-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mail a new confirmation code. */
        post: operations["request_email_confirmation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start a session. */
        post: operations["sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the session's tokens and disconnect its sockets. */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Renew the token, and store `Accept-Language` as the language of notifications. */
        post: operations["refresh_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an account. With `inviteCode`, also join that project. */
        post: operations["register_user"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/reset-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mail a password reset code. The answer is the same for an unknown address. */
        post: operations["request_password_reset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/reset-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a new password, revoke every session and start a new one. */
        post: operations["reset_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/budget-line-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the company's latest free lines in one page, which the app searches offline. */
        get: operations["list_line_suggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/budgets/{budget_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a budget with its lines and costs. */
        get: operations["get_budget"];
        /** Replace a draft's lines. A stale `revision` is a 409; repeating `mutationId` succeeds. */
        put: operations["save_budget"];
        post?: never;
        /** Delete a draft. */
        delete: operations["delete_budget"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/budgets/{budget_id}/pdfs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Return the stored PDF of a sent budget, or start rendering one. A draft renders afresh. */
        post: operations["request_budget_pdf"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/budgets/{budget_id}/pdfs/{pdf_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the state of a rendering. Poll this while it is `pending`. */
        get: operations["get_budget_pdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/budgets/{budget_id}/record-approval": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record an approval that the client gave on paper or by phone. */
        post: operations["record_budget_approval"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/budgets/{budget_id}/send": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Lock a draft at `revision`, supersede the sent version and notify the client. */
        post: operations["send_budget"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the company's clients, newest first. */
        get: operations["list_clients"];
        put?: never;
        /** Create a client. Repeating `id` returns the stored one. */
        post: operations["create_client"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clients/{client_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace a client's details. */
        put: operations["update_client"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/company": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the caller's company profile. */
        get: operations["get_company"];
        /** Replace the caller's company profile. Budgets already sent keep their details. */
        put: operations["update_company"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/courses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the courses that have a published lesson, newest first. */
        get: operations["list_courses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get everything that the Dashboard shows. Only `totals` depends on the period. */
        get: operations["get_dashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/dashboard/project-ranking": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Rank the projects by their margin in a period. Cancelled projects are left out. */
        get: operations["get_project_ranking"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/estimates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the company's estimates with their lines, newest first. */
        get: operations["list_estimates"];
        put?: never;
        /** Create an estimate. Repeating `id` returns the stored one. */
        post: operations["create_estimate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/estimates/{estimate_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace an estimate's name and lines. */
        put: operations["update_estimate"];
        post?: never;
        /** Delete an estimate. Repeating the request succeeds. */
        delete: operations["delete_estimate"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answer if the database does. */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/invites/check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Name the project of a code without using the code. */
        post: operations["check_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/invites/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add the project of a code to the caller's projects. */
        post: operations["redeem_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/lesson-progress": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the lessons that the caller has done, the latest first. */
        get: operations["list_lesson_progress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/lessons/{lesson_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a published lesson. */
        get: operations["get_lesson"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/lessons/{lesson_id}/progress": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark a lesson as done or not done. Repeatable. */
        put: operations["set_lesson_progress"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/messages/unread-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the caller's unread messages in each project. */
        get: operations["count_unread_messages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/milestones/{milestone_id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve the balance, which is debited if the caller's mandate is active. */
        post: operations["approve_milestone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/milestones/{milestone_id}/cancel-request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Return the milestone to pending. */
        post: operations["cancel_milestone_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/milestones/{milestone_id}/dispute": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Dispute a request, with a reason. Nothing is collected. */
        post: operations["dispute_milestone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/milestones/{milestone_id}/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record a whole or partial payment. Repeating `id` records nothing more. */
        post: operations["record_payment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/milestones/{milestone_id}/payments/{payment_id}/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reverse a recorded payment with a negative income entry. */
        post: operations["reverse_payment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/milestones/{milestone_id}/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask the client to approve the milestone's balance. */
        post: operations["request_milestone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/money-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a period's entries across all projects, latest date first. */
        get: operations["list_period_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/money-entries/{entry_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace an entry that no milestone made. */
        put: operations["update_money_entry"];
        post?: never;
        /** Delete an entry that no milestone made, with its receipt. Repeating it succeeds. */
        delete: operations["delete_money_entry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/money-exports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start packing a period's entries and receipts for the accountant. */
        post: operations["create_money_export"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/money-exports/{export_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an export's state, and its download URL once it is ready. */
        get: operations["get_money_export"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/notification-preferences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the switches of each category that the caller's role receives. */
        get: operations["list_notification_preferences"];
        /** Replace the switches of one category. */
        put: operations["save_notification_preference"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/notifications": {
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
    "/api/v1/notifications/read-all": {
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
    "/api/v1/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the caller's unread notifications. */
        get: operations["count_unread_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/notifications/{notification_id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark one notification as read. */
        post: operations["mark_notification_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/courses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List every course, newest first, with its drafts. */
        get: operations["list_operator_courses"];
        put?: never;
        /** Create a course with no lessons. */
        post: operations["create_course"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/courses/{course_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace a course's title, summary and cover. */
        put: operations["update_course"];
        post?: never;
        /** Delete a course with its lessons, and unlink its products. */
        delete: operations["delete_course"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/courses/{course_id}/lesson-order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reorder the lessons. `lessonIds` names each lesson of the course once. */
        put: operations["order_lessons"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/courses/{course_id}/lessons": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Append a lesson to a course. Repeating `id` updates that lesson. */
        post: operations["create_lesson"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the imports whose file arrived, newest first. */
        get: operations["list_imports"];
        put?: never;
        /** Create an import, and get the URL and headers with which to PUT its file. */
        post: operations["create_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/imports/{import_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an import's state and progress, with its preview or result. */
        get: operations["get_import"];
        put?: never;
        post?: never;
        /** Delete an import that is neither running nor applied. */
        delete: operations["discard_import"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/imports/{import_id}/analyze": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read the file with these options and build a preview. No product changes. */
        post: operations["analyze_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/imports/{import_id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply the preview of `revision` to the catalogue. */
        post: operations["confirm_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/imports/{import_id}/issues": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the refused rows, or the skipped section headings, in line order. */
        get: operations["list_import_issues"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/lessons/{lesson_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a lesson, published or not. */
        get: operations["get_operator_lesson"];
        /** Replace a lesson's content, and delete the media that it no longer uses. */
        put: operations["update_lesson"];
        post?: never;
        /** Delete a lesson with its media and everyone's progress on it. */
        delete: operations["delete_lesson"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/lessons/{lesson_id}/publication": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Publish or unpublish a lesson. Contractors' progress is kept. */
        put: operations["set_lesson_publication"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/suppliers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List every supplier by name, in one page. */
        get: operations["list_all_suppliers"];
        put?: never;
        /** Create a supplier. */
        post: operations["create_supplier"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/operator/suppliers/{supplier_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace a supplier's details. Products without their own discount take the new default. */
        put: operations["update_supplier"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/payment-webhooks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply a signed event from the payment gateway. Events may repeat and arrive in any order. */
        post: operations["receive_payment_webhook"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/portal/budgets/{budget_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a budget as it was sent. */
        get: operations["get_portal_budget"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/portal/budgets/{budget_id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve this exact version. A superseded one is a 409. */
        post: operations["approve_budget"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/portal/budgets/{budget_id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject this version with a reason. */
        post: operations["reject_budget"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/portal/projects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the projects of which the caller is a member, newest first. */
        get: operations["list_portal_projects"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/portal/projects/{project_id}/budgets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the budgets and change orders sent for a project, latest first. */
        get: operations["list_portal_budgets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/product-categories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the categories, largest first, in one page. */
        get: operations["list_product_categories"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/product-facets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the products of each category, supplier and finish. */
        get: operations["count_product_facets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search or browse the products on sale, 30 a page. */
        get: operations["search_products"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/products/{product_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a product with its specifications, its supplier's conditions and its course. */
        get: operations["get_product"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the company's projects, newest first. */
        get: operations["list_projects"];
        put?: never;
        /** Create a project. Repeating `id` returns the stored one. */
        post: operations["create_project"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace a project's details. */
        put: operations["update_project"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/budgets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a project's budget versions and change orders, newest first. */
        get: operations["list_budgets"];
        put?: never;
        /** Create a draft. Repeating `id` returns the stored one. */
        post: operations["create_budget"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a project and its open payment requests. */
        post: operations["cancel_project"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/contract": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the contract, or a 404 with the code `no_contract`. */
        get: operations["get_contract"];
        /** Replace the milestones. Only pending ones with no payment may change. */
        put: operations["replace_milestones"];
        /** Create the contract from the approved budget, whose total the milestones must equal. */
        post: operations["create_contract"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/contract-basis": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Give the approved total and the deposits from which a contract would be created. */
        get: operations["get_contract_basis"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/cost-plan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the approved revenue and planned cost of a project. */
        get: operations["get_cost_plan"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/finish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a project as finished. */
        post: operations["finish_project"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a single-use code that lasts 14 days. */
        post: operations["create_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/mandate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Authorise debits of the milestones that the caller approves. */
        post: operations["create_mandate"];
        /** Cancel the caller's mandate. A debit in flight still settles. */
        delete: operations["cancel_mandate"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the client users with access to a project. */
        get: operations["list_members"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/members/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke a client user's access and cancel their mandate. */
        delete: operations["remove_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a project's messages, newest first. */
        get: operations["list_messages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/money-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a project's entries, latest date first. */
        get: operations["list_money_entries"];
        put?: never;
        /** Create an entry. A refund has a negative amount. Repeating `id` returns the stored one. */
        post: operations["create_money_entry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/participants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the people in a project's thread, and how far each has read. */
        get: operations["list_participants"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/purchase-list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the project's approved catalogue products, grouped by supplier. */
        get: operations["get_purchase_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark products as purchased and record the expense. Repeating `id` records nothing. */
        post: operations["record_purchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/read-mark": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark a project's messages as read, up to and including `sequence`. */
        put: operations["advance_read_mark"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reopen a finished or cancelled project. */
        post: operations["reopen_project"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a project's reports, newest first. */
        get: operations["list_reports"];
        put?: never;
        /** Publish a report and notify the clients. Repeating `id` returns the stored one. */
        post: operations["publish_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/projects/{project_id}/reports/{report_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a report with its photos and videos. */
        delete: operations["delete_report"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/suppliers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the active suppliers by name, in one page. */
        get: operations["list_active_suppliers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Get the URL and headers with which to PUT a file. Repeating `id` gives a fresh URL. */
        post: operations["create_upload_target"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/uploads/{upload_id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Validate the file and store it without metadata. A repeat returns the stored media. */
        post: operations["complete_upload"];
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
        /**
         * ApprovalChannel
         * @description `PAPER` and `PHONE` approvals are recorded by the contractor.
         * @enum {string}
         */
        ApprovalChannel: "app" | "paper" | "phone";
        /**
         * ApprovalKind
         * @enum {string}
         */
        ApprovalKind: "budget" | "change_order" | "requested_milestone" | "disputed_milestone";
        /**
         * BudgetKind
         * @enum {string}
         */
        BudgetKind: "budget" | "change_order";
        /**
         * BudgetLineProductResponse
         * @description The catalogue's current data, which the line's snapshot may differ from.
         */
        BudgetLineProductResponse: {
            /** Discountpct */
            discountPct: string;
            /** Imageurl */
            imageUrl: string | null;
            /** Listprice */
            listPrice: string;
        };
        /** BudgetLineRequest */
        BudgetLineRequest: {
            /**
             * Catalogueprice
             * @default null
             */
            cataloguePrice?: string | null;
            /**
             * Chapter
             * @default null
             */
            chapter?: string | null;
            /** Description */
            description: string;
            /**
             * Discountpct
             * @default 0.00
             */
            discountPct?: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /**
             * Productid
             * @default null
             */
            productId?: string | null;
            /** Qty */
            qty: string;
            /**
             * Suppliername
             * @default null
             */
            supplierName?: string | null;
            unit: components["schemas"]["Unit"];
            /**
             * Unitcost
             * @default null
             */
            unitCost?: string | null;
            /** Unitprice */
            unitPrice: string;
            /** Vatpct */
            vatPct: string;
        };
        /** BudgetLineResponse */
        BudgetLineResponse: {
            /** Catalogueprice */
            cataloguePrice: string | null;
            /** Chapter */
            chapter: string | null;
            /** Description */
            description: string;
            /** Discountpct */
            discountPct: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            product: components["schemas"]["BudgetLineProductResponse"] | null;
            /** Productid */
            productId: string | null;
            /** Qty */
            qty: string;
            /** Suppliername */
            supplierName: string | null;
            unit: components["schemas"]["Unit"];
            /** Unitcost */
            unitCost: string | null;
            /** Unitprice */
            unitPrice: string;
            /** Vatpct */
            vatPct: string;
        };
        /** BudgetPdfRequest */
        BudgetPdfRequest: {
            /**
             * Haslineprices
             * @default true
             */
            hasLinePrices?: boolean;
            language: components["schemas"]["Language"];
        };
        /**
         * BudgetPdfResponse
         * @description One rendering of a budget. `url` is null until `state` is `ready`.
         */
        BudgetPdfResponse: {
            /** Filename */
            fileName: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            state: components["schemas"]["FileState"];
            /** Url */
            url: string | null;
        };
        /** BudgetResponse */
        BudgetResponse: {
            approvalChannel: components["schemas"]["ApprovalChannel"] | null;
            /** Approvedat */
            approvedAt: string | null;
            /** Approvername */
            approverName: string | null;
            /** Companyaddress */
            companyAddress: string | null;
            /** Companyname */
            companyName: string | null;
            /** Companyphone */
            companyPhone: string | null;
            /** Companytaxid */
            companyTaxId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Iscontracted
             * @description Whether the contract was made from this budget.
             */
            isContracted: boolean;
            kind: components["schemas"]["BudgetKind"];
            /** Lines */
            lines: components["schemas"]["BudgetLineResponse"][];
            /** Number */
            number: number | null;
            /** Plannedcost */
            plannedCost: string;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Rejectedat */
            rejectedAt: string | null;
            /** Rejectionreason */
            rejectionReason: string | null;
            /** Revision */
            revision: number;
            /**
             * Savedat
             * Format: date-time
             */
            savedAt: string;
            /** Sentat */
            sentAt: string | null;
            state: components["schemas"]["BudgetState"];
            /** Subtotal */
            subtotal: string;
            /** Terms */
            terms: string;
            /** Title */
            title: string;
            /** Total */
            total: string;
            /** Uncostedlinecount */
            uncostedLineCount: number;
            /** Validuntil */
            validUntil: string | null;
            /** Vattotal */
            vatTotal: string;
            /** Version */
            version: number;
        };
        /**
         * BudgetState
         * @enum {string}
         */
        BudgetState: "draft" | "sent" | "approved" | "rejected" | "superseded";
        /** BudgetSummaryPage */
        BudgetSummaryPage: {
            /** Items */
            items: components["schemas"]["BudgetSummaryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** BudgetSummaryResponse */
        BudgetSummaryResponse: {
            approvalChannel: components["schemas"]["ApprovalChannel"] | null;
            /** Approvedat */
            approvedAt: string | null;
            /** Approvername */
            approverName: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Iscontracted
             * @description Whether the contract was made from this budget.
             */
            isContracted: boolean;
            kind: components["schemas"]["BudgetKind"];
            /** Number */
            number: number | null;
            /** Plannedcost */
            plannedCost: string;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Rejectedat */
            rejectedAt: string | null;
            /** Rejectionreason */
            rejectionReason: string | null;
            /** Revision */
            revision: number;
            /**
             * Savedat
             * Format: date-time
             */
            savedAt: string;
            /** Sentat */
            sentAt: string | null;
            state: components["schemas"]["BudgetState"];
            /** Subtotal */
            subtotal: string;
            /** Title */
            title: string;
            /** Total */
            total: string;
            /** Uncostedlinecount */
            uncostedLineCount: number;
            /** Validuntil */
            validUntil: string | null;
            /** Vattotal */
            vatTotal: string;
            /** Version */
            version: number;
        };
        /** CatalogueImportPage */
        CatalogueImportPage: {
            /** Items */
            items: components["schemas"]["CatalogueImportResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** CatalogueImportResponse */
        CatalogueImportResponse: {
            /** Appliedat */
            appliedAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Failuremessage */
            failureMessage: string | null;
            /** Filename */
            fileName: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            inspection: components["schemas"]["ImportInspectionResponse"] | null;
            options: components["schemas"]["ImportOptionsResponse"];
            /**
             * Progresspct
             * @default 0
             */
            progressPct: number;
            /** Revision */
            revision: number;
            state: components["schemas"]["ImportState"];
            summary: components["schemas"]["ImportSummaryResponse"] | null;
        };
        /** ClientPage */
        ClientPage: {
            /** Items */
            items: components["schemas"]["ClientResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ClientRequest */
        ClientRequest: {
            /**
             * Email
             * @default null
             */
            email?: string | null;
            /** Name */
            name: string;
            /** Phone */
            phone: string;
        };
        /** ClientResponse */
        ClientResponse: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Email */
            email: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Phone */
            phone: string;
            /** Userid */
            userId: string | null;
        };
        /** CompanyRequest */
        CompanyRequest: {
            /** Address */
            address: string | null;
            /** Defaultvatpct */
            defaultVatPct: string;
            /** Iban */
            iban: string | null;
            /** Logoid */
            logoId: string | null;
            /** Name */
            name: string;
            /** Phone */
            phone: string | null;
            /** Taxid */
            taxId: string | null;
            /** Terms */
            terms: string;
            /** Timezone */
            timeZone: string;
        };
        /** CompanyResponse */
        CompanyResponse: {
            /** Address */
            address: string | null;
            /** Defaultvatpct */
            defaultVatPct: string;
            /** Iban */
            iban: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            logo: components["schemas"]["MediaResponse"] | null;
            /** Name */
            name: string;
            /** Phone */
            phone: string | null;
            /** Taxid */
            taxId: string | null;
            /** Terms */
            terms: string;
            /** Timezone */
            timeZone: string;
        };
        /** ContractBasisResponse */
        ContractBasisResponse: {
            /** Approvedtotal */
            approvedTotal: string | null;
            /** Deposittotal */
            depositTotal: string;
        };
        /** ContractBudgetResponse */
        ContractBudgetResponse: {
            /** Approvedat */
            approvedAt: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["BudgetKind"];
            /** Title */
            title: string;
            /** Total */
            total: string;
            /** Version */
            version: number;
        };
        /** ContractResponse */
        ContractResponse: {
            /**
             * Budgetid
             * Format: uuid
             */
            budgetId: string;
            /** Budgets */
            budgets: components["schemas"]["ContractBudgetResponse"][];
            /** Clientname */
            clientName: string;
            /** Collectedamount */
            collectedAmount: string;
            /** Collectingamount */
            collectingAmount: string;
            /** Companyname */
            companyName: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Iban */
            iban: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isdebitavailable */
            isDebitAvailable: boolean;
            /** Isprojectcancelled */
            isProjectCancelled: boolean;
            /** Mandateid */
            mandateId: string | null;
            /** Mandatelastdigits */
            mandateLastDigits: string | null;
            mandateStatus: components["schemas"]["MandateStatus"];
            /** Milestones */
            milestones: components["schemas"]["MilestoneResponse"][];
            /** Outstandingamount */
            outstandingAmount: string;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Projectname */
            projectName: string;
            /** Terms */
            terms: string;
            /** Total */
            total: string;
        };
        /** ContractSnapshot */
        ContractSnapshot: {
            /** Budgets */
            budgets: components["schemas"]["SnapshotBudget"][];
            /** Clientname */
            clientName: string;
            /** Companyaddress */
            companyAddress: string | null;
            /** Companyname */
            companyName: string;
            /** Companytaxid */
            companyTaxId: string | null;
            /**
             * Contractid
             * Format: uuid
             */
            contractId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Milestones */
            milestones: components["schemas"]["MilestoneRecord"][];
            /** Projectaddress */
            projectAddress: string;
            /** Projectname */
            projectName: string;
            /** Terms */
            terms: string;
            /** Total */
            total: string;
        };
        /**
         * CostPlanResponse
         * @description Sums over the approved budget and change orders, excluding VAT.
         */
        CostPlanResponse: {
            /** Approvedsubtotal */
            approvedSubtotal: string;
            /** Hasapprovedbudget */
            hasApprovedBudget: boolean;
            /** Plannedcost */
            plannedCost: string;
            /** Uncostedlinecount */
            uncostedLineCount: number;
        };
        /** CoursePage */
        CoursePage: {
            /** Items */
            items: components["schemas"]["CourseResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** CourseRequest */
        CourseRequest: {
            /**
             * Coverid
             * @default null
             */
            coverId?: string | null;
            /**
             * Summary
             * @default
             */
            summary?: string;
            /** Title */
            title: string;
        };
        /** CourseResponse */
        CourseResponse: {
            cover: components["schemas"]["MediaResponse"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Lessons */
            lessons: components["schemas"]["LessonSummaryResponse"][];
            /** Summary */
            summary: string;
            /** Title */
            title: string;
        };
        /** DashboardResponse */
        DashboardResponse: {
            /** Activeprojectcount */
            activeProjectCount: number;
            /** Companyname */
            companyName: string;
            /** Months */
            months: components["schemas"]["MonthTotals"][];
            /** Pendingapprovals */
            pendingApprovals: components["schemas"]["PendingApproval"][];
            period: components["schemas"]["DateRange"];
            /** Projectcount */
            projectCount: number;
            receivables: components["schemas"]["Receivables"];
            totals: components["schemas"]["MoneyTotals"];
        };
        /**
         * DataExportResponse
         * @description A ZIP file of the caller's data. `url` is null until `state` is `ready`.
         */
        DataExportResponse: {
            /** Filename */
            fileName: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            state: components["schemas"]["FileState"];
            /** Url */
            url: string | null;
        };
        /** DateRange */
        DateRange: {
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
        };
        /**
         * DecimalMark
         * @enum {string}
         */
        DecimalMark: "comma" | "point";
        /** DeletionRequest */
        DeletionRequest: {
            /** Password */
            password: string;
        };
        /**
         * DeletionTermsResponse
         * @description What a deletion requested now keeps, and the time by which it erases the rest.
         */
        DeletionTermsResponse: {
            /**
             * Completesby
             * Format: date-time
             */
            completesBy: string;
            /** Retainedcontractcount */
            retainedContractCount: number;
            /** Retentionyears */
            retentionYears: number;
        };
        /**
         * DiscountScale
         * @enum {string}
         */
        DiscountScale: "percent" | "fraction";
        /** DisputeRequest */
        DisputeRequest: {
            /** Reason */
            reason: string;
        };
        /** EmailChangeRequest */
        EmailChangeRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** EmailConfirmationRequest */
        EmailConfirmationRequest: {
            /** Code */
            code: string;
        };
        /**
         * EntryCategory
         * @enum {string}
         */
        EntryCategory: "materials" | "labour" | "subcontract" | "other" | "client_payment";
        /**
         * EntryKind
         * @enum {string}
         */
        EntryKind: "income" | "expense";
        /** EntryProjectResponse */
        EntryProjectResponse: {
            /** Name */
            name: string;
            status: components["schemas"]["ProjectStatus"];
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /**
             * Fielderrors
             * @default null
             */
            fieldErrors?: {
                [key: string]: string;
            } | null;
            /** Message */
            message: string;
        };
        /**
         * EstimateLineRequest
         * @description A line has either `qty_per_m2` or `fixed_qty`.
         */
        EstimateLineRequest: {
            /**
             * Catalogueprice
             * @default null
             */
            cataloguePrice?: string | null;
            /**
             * Chapter
             * @default null
             */
            chapter?: string | null;
            /** Description */
            description: string;
            /**
             * Fixedqty
             * @default null
             */
            fixedQty?: string | null;
            /**
             * Productid
             * @default null
             */
            productId?: string | null;
            /**
             * Qtyperm2
             * @default null
             */
            qtyPerM2?: string | null;
            /** @default m2 */
            unit?: components["schemas"]["Unit"];
            /**
             * Unitcost
             * @default null
             */
            unitCost?: string | null;
            /** Unitprice */
            unitPrice: string;
        };
        /** EstimateLineResponse */
        EstimateLineResponse: {
            /** Catalogueprice */
            cataloguePrice: string | null;
            /** Chapter */
            chapter: string | null;
            /** Description */
            description: string;
            /** Fixedqty */
            fixedQty: string | null;
            product: components["schemas"]["BudgetLineProductResponse"] | null;
            /** Productid */
            productId: string | null;
            /** Qtyperm2 */
            qtyPerM2: string | null;
            /** Suppliername */
            supplierName: string | null;
            unit: components["schemas"]["Unit"];
            /** Unitcost */
            unitCost: string | null;
            /** Unitprice */
            unitPrice: string;
        };
        /** EstimatePage */
        EstimatePage: {
            /** Items */
            items: components["schemas"]["EstimateResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** EstimateRequest */
        EstimateRequest: {
            /** Lines */
            lines: components["schemas"]["EstimateLineRequest"][];
            /** Name */
            name: string;
        };
        /** EstimateResponse */
        EstimateResponse: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isexample */
            isExample: boolean;
            /** Lines */
            lines: components["schemas"]["EstimateLineResponse"][];
            /** Name */
            name: string;
        };
        /** FacetOptionResponse */
        FacetOptionResponse: {
            /** Label */
            label: string;
            /** Productcount */
            productCount: number;
            /** Value */
            value: string;
        };
        /**
         * FileState
         * @enum {string}
         */
        FileState: "pending" | "ready" | "failed";
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** ImportColumnResponse */
        ImportColumnResponse: {
            /** Examples */
            examples: string[];
            field: components["schemas"]["ImportField"] | null;
            /** Heading */
            heading: string;
        };
        /** ImportConfirmationRequest */
        ImportConfirmationRequest: {
            /** Revision */
            revision: number;
        };
        /**
         * ImportField
         * @enum {string}
         */
        ImportField: "supplier" | "sku" | "name" | "category" | "unit" | "list_price" | "discount_pct" | "finish" | "image_urls" | "specs" | "training";
        /**
         * ImportInspectionResponse
         * @description A doubt holds values from the file that can be read in two ways.
         */
        ImportInspectionResponse: {
            /** Columns */
            columns: components["schemas"]["ImportColumnResponse"][];
            /** Contestedfields */
            contestedFields: components["schemas"]["ImportField"][];
            /** Decimalmarkdoubt */
            decimalMarkDoubt: string | null;
            /** Discountscaledoubt */
            discountScaleDoubt: string | null;
            /** Missingfields */
            missingFields: components["schemas"]["ImportField"][];
            /** Rowcount */
            rowCount: number;
        };
        /** ImportIssuePage */
        ImportIssuePage: {
            /** Items */
            items: components["schemas"]["ImportIssueResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ImportIssueQuery */
        ImportIssueQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor?: string | null;
            /**
             * Isheading
             * @default false
             */
            isHeading?: boolean;
        };
        /** ImportIssueResponse */
        ImportIssueResponse: {
            /** Issue */
            issue: string;
            /** Line */
            line: number;
            /** Sku */
            sku: string | null;
        };
        /**
         * ImportOptions
         * @description `column_fields` has the field of each column in order. What is None is read from the file.
         */
        ImportOptions: {
            /**
             * Columnfields
             * @default null
             */
            columnFields?: (components["schemas"]["ImportField"] | null)[] | null;
            /** @default null */
            decimalMark?: components["schemas"]["DecimalMark"] | null;
            /**
             * Defaultcategory
             * @default null
             */
            defaultCategory?: string | null;
            /**
             * Defaultsupplier
             * @default null
             */
            defaultSupplier?: string | null;
            /** @default null */
            defaultUnit?: components["schemas"]["Unit"] | null;
            /** @default null */
            discountScale?: components["schemas"]["DiscountScale"] | null;
            /**
             * Isfulllist
             * @default false
             */
            isFullList?: boolean;
        };
        /** ImportOptionsResponse */
        ImportOptionsResponse: {
            decimalMark: components["schemas"]["DecimalMark"] | null;
            /** Defaultcategory */
            defaultCategory: string | null;
            /** Defaultsupplier */
            defaultSupplier: string | null;
            defaultUnit: components["schemas"]["Unit"] | null;
            discountScale: components["schemas"]["DiscountScale"] | null;
            /** Isfulllist */
            isFullList: boolean;
        };
        /**
         * ImportState
         * @enum {string}
         */
        ImportState: "uploading" | "analyzing" | "needs_input" | "ready" | "applying" | "applied" | "failed";
        /** ImportSummaryResponse */
        ImportSummaryResponse: {
            /** Addedcount */
            addedCount: number;
            /** Changedcount */
            changedCount: number;
            /** Deactivatedcount */
            deactivatedCount: number;
            /** Errorcount */
            errorCount: number;
            /** Examples */
            examples: components["schemas"]["ImportedProductResponse"][];
            /** Headingcount */
            headingCount: number;
            /** Newsuppliers */
            newSuppliers: string[];
            /** Pricemovecount */
            priceMoveCount: number;
            /** Pricemoves */
            priceMoves: components["schemas"]["ImportedProductResponse"][];
            /** Unchangedcount */
            unchangedCount: number;
        };
        /** ImportUploadResponse */
        ImportUploadResponse: {
            /** Headers */
            headers: {
                [key: string]: string;
            };
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Url */
            url: string;
        };
        /** ImportedProductResponse */
        ImportedProductResponse: {
            /** Discountpct */
            discountPct: string;
            /** Line */
            line: number;
            /** Listprice */
            listPrice: string;
            /** Name */
            name: string;
            /** Previousprice */
            previousPrice: string | null;
            /** Price */
            price: string;
            /** Sku */
            sku: string;
            /** Suppliername */
            supplierName: string;
            unit: components["schemas"]["Unit"];
        };
        /** InviteCodeRequest */
        InviteCodeRequest: {
            /** Invitecode */
            inviteCode: string;
        };
        /** InviteResponse */
        InviteResponse: {
            /** Code */
            code: string;
            /** Downloadurl */
            downloadUrl: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** InvitedProjectResponse */
        InvitedProjectResponse: {
            /** Companyname */
            companyName: string;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Projectname */
            projectName: string;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "en" | "es";
        /** LessonOrderRequest */
        LessonOrderRequest: {
            /** Lessonids */
            lessonIds: string[];
        };
        /** LessonProgressPage */
        LessonProgressPage: {
            /** Items */
            items: components["schemas"]["LessonProgressResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** LessonProgressRequest */
        LessonProgressRequest: {
            /** Isdone */
            isDone: boolean;
        };
        /**
         * LessonProgressResponse
         * @description `id` and `title` are the lesson's.
         */
        LessonProgressResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Isdone
             * @default true
             */
            isDone: boolean;
            /** Title */
            title: string;
        };
        /** LessonPublicationRequest */
        LessonPublicationRequest: {
            /** Ispublished */
            isPublished: boolean;
        };
        /** LessonRequest */
        LessonRequest: {
            /** Body */
            body: string;
            /** Imageids */
            imageIds?: string[];
            /**
             * Ispublished
             * @default false
             */
            isPublished?: boolean;
            /** Title */
            title: string;
            /**
             * Videoid
             * @default null
             */
            videoId?: string | null;
        };
        /** LessonResponse */
        LessonResponse: {
            /** Body */
            body: string;
            /**
             * Courseid
             * Format: uuid
             */
            courseId: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Images */
            images: components["schemas"]["MediaResponse"][];
            /** Ispublished */
            isPublished: boolean;
            /** Readingminutes */
            readingMinutes: number;
            /** Title */
            title: string;
            video: components["schemas"]["MediaResponse"] | null;
        };
        /** LessonSummaryResponse */
        LessonSummaryResponse: {
            /** Hasvideo */
            hasVideo: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Ispublished */
            isPublished: boolean;
            /** Readingminutes */
            readingMinutes: number;
            /** Title */
            title: string;
        };
        /** LineSuggestionPage */
        LineSuggestionPage: {
            /** Items */
            items: components["schemas"]["LineSuggestionResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** LineSuggestionResponse */
        LineSuggestionResponse: {
            /** Description */
            description: string;
            unit: components["schemas"]["Unit"];
            /** Unitcost */
            unitCost: string | null;
            /** Unitprice */
            unitPrice: string;
        };
        /** LoginRequest */
        LoginRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** MandateRequest */
        MandateRequest: {
            /** Holdername */
            holderName: string;
            /** Iban */
            iban: string;
        };
        /**
         * MandateStatus
         * @enum {string}
         */
        MandateStatus: "none" | "pending" | "active" | "failed" | "cancelled";
        /**
         * MediaPurpose
         * @enum {string}
         */
        MediaPurpose: "logo" | "receipt" | "report" | "lesson";
        /**
         * MediaResponse
         * @description The URLs are short-lived. `thumbnailUrl` is null until the worker has made the thumbnail.
         */
        MediaResponse: {
            /** Durationseconds */
            durationSeconds: number | null;
            /** Height */
            height: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Thumbnailurl */
            thumbnailUrl: string | null;
            type: components["schemas"]["MediaType"];
            /** Url */
            url: string;
            /** Width */
            width: number;
        };
        /**
         * MediaType
         * @enum {string}
         */
        MediaType: "photo" | "video";
        /** MemberPage */
        MemberPage: {
            /** Items */
            items: components["schemas"]["MemberResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** MemberResponse */
        MemberResponse: {
            /** Email */
            email: string;
            /**
             * Joinedat
             * Format: date-time
             */
            joinedAt: string;
            /** Name */
            name: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /**
         * MessageListResponse
         * @description `senderIds` covers the whole thread. A phone drops its copy of anyone else's messages.
         */
        MessageListResponse: {
            /** Items */
            items: components["schemas"]["MessageResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Senderids */
            senderIds: string[];
        };
        /**
         * MessageQuery
         * @description `after` and `before` are exclusive bounds of `sequence`.
         */
        MessageQuery: {
            /**
             * After
             * @default null
             */
            after?: number | null;
            /**
             * Before
             * @default null
             */
            before?: number | null;
            /**
             * Cursor
             * @default null
             */
            cursor?: string | null;
            /**
             * Limit
             * @default 50
             */
            limit?: number;
        };
        /** MessageResponse */
        MessageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /**
             * Senderid
             * Format: uuid
             */
            senderId: string;
            /** Sendername */
            senderName: string;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            /** Sequence */
            sequence: number;
            /** Text */
            text: string;
        };
        /**
         * MilestoneAction
         * @enum {string}
         */
        MilestoneAction: "request" | "cancel_request" | "approve" | "dispute" | "start_collection" | "confirm_debit" | "fail_debit" | "return_debit" | "record_payment" | "reverse_payment" | "apply_deduction";
        /** MilestoneApprovalQuery */
        MilestoneApprovalQuery: {
            /**
             * Expectedbalance
             * @default null
             */
            expectedBalance?: string | null;
        };
        /** MilestoneEventResponse */
        MilestoneEventResponse: {
            action: components["schemas"]["MilestoneAction"];
            /** Actorname */
            actorName: string | null;
            /** Amount */
            amount: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Reason */
            reason: string | null;
        };
        /** MilestonePlanRequest */
        MilestonePlanRequest: {
            /** Milestones */
            milestones: components["schemas"]["MilestoneRequest"][];
        };
        /** MilestoneRecord */
        MilestoneRecord: {
            /** Amount */
            amount: string;
            /** Balance */
            balance: string;
            /** Events */
            events: components["schemas"]["MilestoneEventResponse"][];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Paidamount */
            paidAmount: string;
            /** Payments */
            payments: components["schemas"]["PaymentResponse"][];
            state: components["schemas"]["MilestoneState"];
            /**
             * Statechangedat
             * Format: date-time
             */
            stateChangedAt: string;
            /** Title */
            title: string;
        };
        /** MilestoneRequest */
        MilestoneRequest: {
            /** Amount */
            amount: string;
            /**
             * Id
             * @default null
             */
            id?: string | null;
            /** Title */
            title: string;
        };
        /** MilestoneResponse */
        MilestoneResponse: {
            /** Actions */
            actions: components["schemas"]["MilestoneAction"][];
            /** Amount */
            amount: string;
            /** Balance */
            balance: string;
            /** Changeorderid */
            changeOrderId: string | null;
            /** Debitamount */
            debitAmount: string;
            /** Events */
            events: components["schemas"]["MilestoneEventResponse"][];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Isapprovedbycaller
             * @default false
             */
            isApprovedByCaller: boolean;
            /** Iseditable */
            isEditable: boolean;
            /** Paidamount */
            paidAmount: string;
            /** Payments */
            payments: components["schemas"]["PaymentResponse"][];
            state: components["schemas"]["MilestoneState"];
            /**
             * Statechangedat
             * Format: date-time
             */
            stateChangedAt: string;
            /** Title */
            title: string;
            /** Transferreference */
            transferReference: string;
        };
        /**
         * MilestoneState
         * @enum {string}
         */
        MilestoneState: "pending" | "requested" | "approved" | "collecting" | "paid" | "disputed" | "failed";
        /** MoneyEntryPage */
        MoneyEntryPage: {
            /** Items */
            items: components["schemas"]["MoneyEntryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** MoneyEntryRequest */
        MoneyEntryRequest: {
            /** Amount */
            amount: string;
            category: components["schemas"]["EntryCategory"];
            /**
             * Date
             * Format: date
             */
            date: string;
            kind: components["schemas"]["EntryKind"];
            /**
             * Note
             * @default
             */
            note?: string;
            /**
             * Receiptid
             * @default null
             */
            receiptId?: string | null;
            /**
             * Vatamount
             * @default 0.00
             */
            vatAmount?: string;
        };
        /** MoneyEntryResponse */
        MoneyEntryResponse: {
            /** Amount */
            amount: string;
            category: components["schemas"]["EntryCategory"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["EntryKind"];
            /** Milestoneid */
            milestoneId: string | null;
            /** Note */
            note: string;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            receipt: components["schemas"]["MediaResponse"] | null;
            /** Vatamount */
            vatAmount: string;
        };
        /**
         * MoneyExportResponse
         * @description The accountant's ZIP file. `url` is null until `state` is `ready`.
         */
        MoneyExportResponse: {
            /** Filename */
            fileName: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            state: components["schemas"]["FileState"];
            /** Url */
            url: string | null;
        };
        /**
         * MoneyTotals
         * @description Amounts include VAT unless their name starts with `net`.
         */
        MoneyTotals: {
            /** Expenses */
            expenses: string;
            /** Income */
            income: string;
            /** Margin */
            margin: string;
            /** Marginpct */
            marginPct: string | null;
            /** Netmargin */
            netMargin: string;
            /** Netmarginpct */
            netMarginPct: string | null;
        };
        /** MonthTotals */
        MonthTotals: {
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            totals: components["schemas"]["MoneyTotals"];
        };
        /** NewBudgetRequest */
        NewBudgetRequest: {
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /** @default budget */
            kind?: components["schemas"]["BudgetKind"];
            /** Lines */
            lines?: components["schemas"]["BudgetLineRequest"][];
            /**
             * Title
             * @default
             */
            title?: string;
        };
        /** NewClientRequest */
        NewClientRequest: {
            /**
             * Email
             * @default null
             */
            email?: string | null;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /** Name */
            name: string;
            /** Phone */
            phone: string;
        };
        /** NewContractRequest */
        NewContractRequest: {
            /** Milestones */
            milestones: components["schemas"]["MilestoneRequest"][];
            /**
             * Shouldapplydeposits
             * @default true
             */
            shouldApplyDeposits?: boolean;
        };
        /** NewEstimateRequest */
        NewEstimateRequest: {
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /** Lines */
            lines: components["schemas"]["EstimateLineRequest"][];
            /** Name */
            name: string;
        };
        /** NewImportRequest */
        NewImportRequest: {
            /** Filename */
            fileName: string;
            /** Size */
            size: number;
        };
        /** NewLessonRequest */
        NewLessonRequest: {
            /** Body */
            body: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /** Imageids */
            imageIds?: string[];
            /**
             * Ispublished
             * @default false
             */
            isPublished?: boolean;
            /** Title */
            title: string;
            /**
             * Videoid
             * @default null
             */
            videoId?: string | null;
        };
        /** NewMoneyEntryRequest */
        NewMoneyEntryRequest: {
            /** Amount */
            amount: string;
            category: components["schemas"]["EntryCategory"];
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            kind: components["schemas"]["EntryKind"];
            /**
             * Note
             * @default
             */
            note?: string;
            /**
             * Receiptid
             * @default null
             */
            receiptId?: string | null;
            /**
             * Vatamount
             * @default 0.00
             */
            vatAmount?: string;
        };
        /** NewProjectRequest */
        NewProjectRequest: {
            /** Address */
            address: string;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /** Name */
            name: string;
            /**
             * Plannedenddate
             * Format: date
             */
            plannedEndDate: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
        };
        /** NewReportRequest */
        NewReportRequest: {
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /** Mediaids */
            mediaIds?: string[];
            /** Percentcomplete */
            percentComplete: number;
            /**
             * Publishedat
             * @description When the user pressed Publish, if the phone queued the report.
             * @default null
             */
            publishedAt?: string | null;
            /** Text */
            text: string;
        };
        /**
         * NotificationCategory
         * @description The kind of subject that a notification opens, and the switch that mutes it.
         * @enum {string}
         */
        NotificationCategory: "budget" | "payment" | "report" | "message" | "project";
        /** NotificationPage */
        NotificationPage: {
            /** Items */
            items: components["schemas"]["NotificationResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** NotificationPreferenceListResponse */
        NotificationPreferenceListResponse: {
            /** Items */
            items: components["schemas"]["NotificationPreferenceResponse"][];
        };
        /** NotificationPreferenceRequest */
        NotificationPreferenceRequest: {
            category: components["schemas"]["NotificationCategory"];
            /** Isemailenabled */
            isEmailEnabled: boolean;
            /** Ispushenabled */
            isPushEnabled: boolean;
        };
        /** NotificationPreferenceResponse */
        NotificationPreferenceResponse: {
            /** Canemail */
            canEmail: boolean;
            category: components["schemas"]["NotificationCategory"];
            /** Isemailenabled */
            isEmailEnabled: boolean;
            /** Ispushenabled */
            isPushEnabled: boolean;
        };
        /** NotificationResponse */
        NotificationResponse: {
            /** Body */
            body: string;
            category: components["schemas"]["NotificationCategory"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Readat */
            readAt: string | null;
            /** Subjectid */
            subjectId: string | null;
            /** Title */
            title: string;
        };
        /** PageQuery */
        PageQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor?: string | null;
            /**
             * Limit
             * @default 50
             */
            limit?: number;
        };
        /** ParticipantListResponse */
        ParticipantListResponse: {
            /** Items */
            items: components["schemas"]["ParticipantResponse"][];
        };
        /** ParticipantResponse */
        ParticipantResponse: {
            /** Lastreadsequence */
            lastReadSequence: number;
            /** Name */
            name: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /** PasswordChangeRequest */
        PasswordChangeRequest: {
            /** Newpassword */
            newPassword: string;
            /** Password */
            password: string;
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /** Code */
            code: string;
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /**
         * PaymentMethod
         * @enum {string}
         */
        PaymentMethod: "debit" | "transfer" | "card" | "cash" | "other";
        /** PaymentResponse */
        PaymentResponse: {
            /** Amount */
            amount: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isreversible */
            isReversible: boolean;
            method: components["schemas"]["PaymentMethod"];
            /** Reversedat */
            reversedAt: string | null;
        };
        /** PaymentTotalsResponse */
        PaymentTotalsResponse: {
            /** Outstanding */
            outstanding: string;
            /** Paid */
            paid: string;
        };
        /**
         * PendingApproval
         * @description A budget has a `version`, and a milestone has a `title`.
         */
        PendingApproval: {
            /** Amount */
            amount: string;
            kind: components["schemas"]["ApprovalKind"];
            /**
             * Pendingsince
             * Format: date-time
             */
            pendingSince: string;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Projectname */
            projectName: string;
            /**
             * Subjectid
             * Format: uuid
             */
            subjectId: string;
            /** Title */
            title: string | null;
            /** Version */
            version: number | null;
        };
        /** PeriodEntriesQuery */
        PeriodEntriesQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor?: string | null;
            /**
             * Enddate
             * @default null
             */
            endDate?: string | null;
            /** @default null */
            kind?: components["schemas"]["EntryKind"] | null;
            /**
             * Limit
             * @default 50
             */
            limit?: number;
            /** @default this_month */
            period?: components["schemas"]["PeriodName"];
            /**
             * Startdate
             * @default null
             */
            startDate?: string | null;
        };
        /** PeriodEntryPage */
        PeriodEntryPage: {
            /** Items */
            items: components["schemas"]["PeriodEntryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PeriodEntryResponse */
        PeriodEntryResponse: {
            /** Amount */
            amount: string;
            category: components["schemas"]["EntryCategory"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["EntryKind"];
            /** Milestoneid */
            milestoneId: string | null;
            /** Note */
            note: string;
            project: components["schemas"]["EntryProjectResponse"];
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            receipt: components["schemas"]["MediaResponse"] | null;
            /** Vatamount */
            vatAmount: string;
        };
        /**
         * PeriodName
         * @enum {string}
         */
        PeriodName: "this_month" | "last_month" | "this_quarter" | "last_quarter" | "this_year" | "last_year" | "custom";
        /**
         * PeriodRequest
         * @description `startDate` and `endDate` are required for the `custom` period and refused otherwise.
         */
        PeriodRequest: {
            /**
             * Enddate
             * @default null
             */
            endDate?: string | null;
            /** @default this_month */
            period?: components["schemas"]["PeriodName"];
            /**
             * Startdate
             * @default null
             */
            startDate?: string | null;
        };
        /** PortalBudgetLineResponse */
        PortalBudgetLineResponse: {
            /** Chapter */
            chapter: string | null;
            /** Description */
            description: string;
            /** Discountpct */
            discountPct: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Qty */
            qty: string;
            unit: components["schemas"]["Unit"];
            /** Unitprice */
            unitPrice: string;
            /** Vatpct */
            vatPct: string;
        };
        /** PortalBudgetResponse */
        PortalBudgetResponse: {
            approvalChannel: components["schemas"]["ApprovalChannel"] | null;
            /** Approvedat */
            approvedAt: string | null;
            /** Approvername */
            approverName: string | null;
            /** Companyaddress */
            companyAddress: string | null;
            /** Companyname */
            companyName: string;
            /** Companyphone */
            companyPhone: string | null;
            /** Companytaxid */
            companyTaxId: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["BudgetKind"];
            /** Lines */
            lines: components["schemas"]["PortalBudgetLineResponse"][];
            /** Number */
            number: number;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Projectname */
            projectName: string;
            /** Rejectedat */
            rejectedAt: string | null;
            /** Rejectionreason */
            rejectionReason: string | null;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            state: components["schemas"]["BudgetState"];
            /** Subtotal */
            subtotal: string;
            /** Terms */
            terms: string;
            /** Title */
            title: string;
            /** Total */
            total: string;
            /**
             * Validuntil
             * Format: date
             */
            validUntil: string;
            /** Vattotal */
            vatTotal: string;
            /** Version */
            version: number;
        };
        /** PortalBudgetSummaryPage */
        PortalBudgetSummaryPage: {
            /** Items */
            items: components["schemas"]["PortalBudgetSummaryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PortalBudgetSummaryResponse */
        PortalBudgetSummaryResponse: {
            approvalChannel: components["schemas"]["ApprovalChannel"] | null;
            /** Approvedat */
            approvedAt: string | null;
            /** Approvername */
            approverName: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["BudgetKind"];
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Rejectedat */
            rejectedAt: string | null;
            /** Rejectionreason */
            rejectionReason: string | null;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            state: components["schemas"]["BudgetState"];
            /** Title */
            title: string;
            /** Total */
            total: string;
            /**
             * Validuntil
             * Format: date
             */
            validUntil: string;
            /** Version */
            version: number;
        };
        /** PortalProjectPage */
        PortalProjectPage: {
            /** Items */
            items: components["schemas"]["PortalProjectResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PortalProjectResponse */
        PortalProjectResponse: {
            /** Address */
            address: string;
            /** Awaitingmilestoneids */
            awaitingMilestoneIds: string[];
            /** Companyname */
            companyName: string;
            /** Companyphone */
            companyPhone: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** @default null */
            latestPhoto: components["schemas"]["MediaResponse"] | null;
            /** Name */
            name: string;
            /** @default null */
            payments: components["schemas"]["PaymentTotalsResponse"] | null;
            /** Percentcomplete */
            percentComplete: number;
            /**
             * Plannedenddate
             * Format: date
             */
            plannedEndDate: string;
            /** Sentbudgets */
            sentBudgets: components["schemas"]["SentBudgetResponse"][];
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            status: components["schemas"]["ProjectStatus"];
        };
        /** ProductCategoryPage */
        ProductCategoryPage: {
            /** Items */
            items: components["schemas"]["ProductCategoryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ProductCategoryResponse */
        ProductCategoryResponse: {
            /** Imageurl */
            imageUrl: string | null;
            /** Name */
            name: string;
            /** Productcount */
            productCount: number;
        };
        /** ProductDetailResponse */
        ProductDetailResponse: {
            /** Isavailable */
            isAvailable: boolean;
            product: components["schemas"]["ProductResponse"];
            /** Specs */
            specs: components["schemas"]["ProductSpecResponse"][];
            /** Supplierconditions */
            supplierConditions: string;
            training: components["schemas"]["ProductTrainingResponse"] | null;
        };
        /**
         * ProductFacetsResponse
         * @description Each list is counted under the other two filters; `product_count`, under all three.
         */
        ProductFacetsResponse: {
            /** Categories */
            categories: components["schemas"]["FacetOptionResponse"][];
            /** Finishes */
            finishes: components["schemas"]["FacetOptionResponse"][];
            /** Productcount */
            productCount: number;
            /** Suppliers */
            suppliers: components["schemas"]["FacetOptionResponse"][];
        };
        /** ProductFilterQuery */
        ProductFilterQuery: {
            /**
             * Category
             * @default null
             */
            category?: string | null;
            /**
             * Finish
             * @default null
             */
            finish?: string | null;
            /**
             * Supplierid
             * @default null
             */
            supplierId?: string | null;
            /**
             * Trainingid
             * @default null
             */
            trainingId?: string | null;
        };
        /** ProductResponse */
        ProductResponse: {
            /** Category */
            category: string;
            /** Discountpct */
            discountPct: string;
            /** Discountedprice */
            discountedPrice: string;
            /** Finish */
            finish: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Imageurls */
            imageUrls: string[];
            /** Listprice */
            listPrice: string;
            /** Name */
            name: string;
            /** Sku */
            sku: string;
            supplier: components["schemas"]["SupplierNameResponse"];
            /** Trainingid */
            trainingId: string | null;
            unit: components["schemas"]["Unit"];
        };
        /** ProductSearchPage */
        ProductSearchPage: {
            /** Correctedquery */
            correctedQuery: string | null;
            /** Items */
            items: components["schemas"]["ProductResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ProductSearchQuery */
        ProductSearchQuery: {
            /**
             * Category
             * @default null
             */
            category?: string | null;
            /**
             * Cursor
             * @default null
             */
            cursor?: string | null;
            /**
             * Finish
             * @default null
             */
            finish?: string | null;
            /**
             * Query
             * @default
             */
            query?: string;
            /** @default relevance */
            sort?: components["schemas"]["ProductSort"];
            /**
             * Supplierid
             * @default null
             */
            supplierId?: string | null;
            /**
             * Trainingid
             * @default null
             */
            trainingId?: string | null;
        };
        /**
         * ProductSort
         * @enum {string}
         */
        ProductSort: "relevance" | "lowest_price" | "highest_price" | "biggest_discount";
        /** ProductSpecResponse */
        ProductSpecResponse: {
            /** Name */
            name: string;
            /** Value */
            value: string;
        };
        /** ProductTrainingResponse */
        ProductTrainingResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
        };
        /** ProfileRequest */
        ProfileRequest: {
            /** Name */
            name: string;
            /**
             * Phone
             * @default null
             */
            phone?: string | null;
        };
        /** ProjectPage */
        ProjectPage: {
            /** Items */
            items: components["schemas"]["ProjectResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ProjectRankingResponse */
        ProjectRankingResponse: {
            period: components["schemas"]["DateRange"];
            /** Projects */
            projects: components["schemas"]["RankedProject"][];
            totals: components["schemas"]["MoneyTotals"];
        };
        /** ProjectReceivable */
        ProjectReceivable: {
            /** Clientname */
            clientName: string;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Projectname */
            projectName: string;
            /** Requestedamount */
            requestedAmount: string;
            /** Unpaidamount */
            unpaidAmount: string;
        };
        /** ProjectRequest */
        ProjectRequest: {
            /** Address */
            address: string;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /** Name */
            name: string;
            /**
             * Plannedenddate
             * Format: date
             */
            plannedEndDate: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
        };
        /** ProjectResponse */
        ProjectResponse: {
            /** Address */
            address: string;
            /** Budgettotal */
            budgetTotal: string | null;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /** Clientname */
            clientName: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Expenses */
            expenses: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Income */
            income: string;
            /** Marginpct */
            readonly marginPct: string | null;
            /** Membercount */
            memberCount: number;
            /** Name */
            name: string;
            /** Percentcomplete */
            percentComplete: number;
            /**
             * Plannedenddate
             * Format: date
             */
            plannedEndDate: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            status: components["schemas"]["ProjectStatus"];
        };
        /**
         * ProjectStatus
         * @enum {string}
         */
        ProjectStatus: "draft" | "quoted" | "in_progress" | "finished" | "cancelled";
        /**
         * PurchaseItemResponse
         * @description `unit_cost` is the product's current discounted price, excluding VAT.
         */
        PurchaseItemResponse: {
            /** Approvedqty */
            approvedQty: string;
            /** Imageurl */
            imageUrl: string | null;
            /** Isavailable */
            isAvailable: boolean;
            /** Name */
            name: string;
            /**
             * Productid
             * Format: uuid
             */
            productId: string;
            /** Purchasedqty */
            purchasedQty: string;
            /** Remainingqty */
            remainingQty: string;
            /** Sku */
            sku: string;
            unit: components["schemas"]["Unit"];
            /** Unitcost */
            unitCost: string;
        };
        /** PurchaseListResponse */
        PurchaseListResponse: {
            /** Orders */
            orders: components["schemas"]["SupplierOrderResponse"][];
        };
        /**
         * PurchaseRequest
         * @description A materials expense, with the quantities that it pays for.
         */
        PurchaseRequest: {
            /** Amount */
            amount: string;
            /**
             * Category
             * @default materials
             * @constant
             */
            category?: "materials";
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /** Items */
            items: components["schemas"]["PurchasedItemRequest"][];
            /**
             * Kind
             * @default expense
             * @constant
             */
            kind?: "expense";
            /**
             * Note
             * @default
             */
            note?: string;
            /**
             * Receiptid
             * @default null
             */
            receiptId?: string | null;
            /**
             * Vatamount
             * @default 0.00
             */
            vatAmount?: string;
        };
        /** PurchasedItemRequest */
        PurchasedItemRequest: {
            /**
             * Productid
             * Format: uuid
             */
            productId: string;
            /** Qty */
            qty: string;
        };
        /** RankedProject */
        RankedProject: {
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /** Projectname */
            projectName: string;
            totals: components["schemas"]["MoneyTotals"];
        };
        /** ReadMarkRequest */
        ReadMarkRequest: {
            /** Sequence */
            sequence: number;
        };
        /**
         * Receivables
         * @description `requestedAmount` is the part of `unpaidAmount` that clients have been asked to pay.
         */
        Receivables: {
            /** Projects */
            projects: components["schemas"]["ProjectReceivable"][];
            /** Requestedamount */
            requestedAmount: string;
            /** Unpaidamount */
            unpaidAmount: string;
        };
        /** RecordApprovalRequest */
        RecordApprovalRequest: {
            /**
             * Channel
             * @enum {string}
             */
            channel: "paper" | "phone";
        };
        /** RecordPaymentRequest */
        RecordPaymentRequest: {
            /** Amount */
            amount: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /**
             * Method
             * @enum {string}
             */
            method: "transfer" | "card" | "cash" | "other";
        };
        /** RegistrationRequest */
        RegistrationRequest: {
            /**
             * Companyname
             * @default null
             */
            companyName?: string | null;
            /** Email */
            email: string;
            /**
             * Invitecode
             * @default null
             */
            inviteCode?: string | null;
            /** Name */
            name: string;
            /** Password */
            password: string;
            /**
             * Role
             * @enum {string}
             */
            role: "contractor" | "client";
        };
        /** RejectBudgetRequest */
        RejectBudgetRequest: {
            /** Reason */
            reason: string;
        };
        /** ReportPage */
        ReportPage: {
            /** Items */
            items: components["schemas"]["ReportResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ReportResponse */
        ReportResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Media */
            media: components["schemas"]["MediaResponse"][];
            /** Percentcomplete */
            percentComplete: number;
            /**
             * Projectid
             * Format: uuid
             */
            projectId: string;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
            /** Text */
            text: string;
        };
        /** ResetCodeRequest */
        ResetCodeRequest: {
            /** Email */
            email: string;
        };
        /** RetainedContractPage */
        RetainedContractPage: {
            /** Items */
            items: components["schemas"]["RetainedContractResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** RetainedContractResponse */
        RetainedContractResponse: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            snapshot: components["schemas"]["ContractSnapshot"];
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "contractor" | "client" | "operator";
        /** SaveBudgetRequest */
        SaveBudgetRequest: {
            /** Lines */
            lines: components["schemas"]["BudgetLineRequest"][];
            /**
             * Mutationid
             * Format: uuid
             */
            mutationId?: string;
            /** Revision */
            revision: number;
            /**
             * Title
             * @default
             */
            title?: string;
        };
        /** SendBudgetRequest */
        SendBudgetRequest: {
            /** Revision */
            revision: number;
            /**
             * Validitydays
             * @default 30
             */
            validityDays?: number;
        };
        /** SentBudgetResponse */
        SentBudgetResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["BudgetKind"];
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            /** Total */
            total: string;
            /** Version */
            version: number;
        };
        /** SessionResponse */
        SessionResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["UserResponse"];
        };
        /** SnapshotBudget */
        SnapshotBudget: {
            approvalChannel: components["schemas"]["ApprovalChannel"] | null;
            /** Approvedat */
            approvedAt: string | null;
            /** Approvername */
            approverName: string | null;
            kind: components["schemas"]["BudgetKind"];
            /** Lines */
            lines: components["schemas"]["SnapshotLine"][];
            /** Subtotal */
            subtotal: string;
            /** Title */
            title: string;
            /** Total */
            total: string;
            /** Vattotal */
            vatTotal: string;
            /** Version */
            version: number;
        };
        /** SnapshotLine */
        SnapshotLine: {
            /** Chapter */
            chapter: string | null;
            /** Description */
            description: string;
            /** Discountpct */
            discountPct: string;
            /** Qty */
            qty: string;
            unit: components["schemas"]["Unit"];
            /** Unitprice */
            unitPrice: string;
            /** Vatpct */
            vatPct: string;
        };
        /** SupplierNameResponse */
        SupplierNameResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** SupplierOrderResponse */
        SupplierOrderResponse: {
            /** Conditions */
            conditions: string;
            /** Items */
            items: components["schemas"]["PurchaseItemResponse"][];
            /**
             * Supplierid
             * Format: uuid
             */
            supplierId: string;
            /** Suppliername */
            supplierName: string;
        };
        /** SupplierPage */
        SupplierPage: {
            /** Items */
            items: components["schemas"]["SupplierResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** SupplierRequest */
        SupplierRequest: {
            /** Active */
            active: boolean;
            /** Conditions */
            conditions: string;
            /** Defaultdiscountpct */
            defaultDiscountPct: string;
            /** Name */
            name: string;
        };
        /** SupplierResponse */
        SupplierResponse: {
            /** Active */
            active: boolean;
            /** Conditions */
            conditions: string;
            /** Defaultdiscountpct */
            defaultDiscountPct: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Maxdiscountpct */
            maxDiscountPct: string | null;
            /** Name */
            name: string;
            /** Productcount */
            productCount: number;
        };
        /**
         * Unit
         * @enum {string}
         */
        Unit: "ud" | "m2" | "ml" | "kg" | "h" | "m3" | "l" | "t" | "pa";
        /**
         * UnreadMessagesResponse
         * @description Maps a project's ID to its count. A project with no unread message is absent.
         */
        UnreadMessagesResponse: {
            /** Counts */
            counts: {
                [key: string]: number;
            };
        };
        /** UnreadNotificationsResponse */
        UnreadNotificationsResponse: {
            /** Count */
            count: number;
        };
        /** UploadRequest */
        UploadRequest: {
            /** Contenttype */
            contentType: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            purpose: components["schemas"]["MediaPurpose"];
            /**
             * Size
             * @description In bytes.
             */
            size: number;
        };
        /** UploadTargetResponse */
        UploadTargetResponse: {
            /** Headers */
            headers: {
                [key: string]: string;
            };
            /** Url */
            url: string;
        };
        /** UserResponse */
        UserResponse: {
            /** Email */
            email: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isemailconfirmed */
            isEmailConfirmed: boolean;
            language: components["schemas"]["Language"];
            /** Name */
            name: string;
            /** Phone */
            phone: string | null;
            role: components["schemas"]["Role"];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    request_deletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeletionRequest"];
            };
        };
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionTermsResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_deletion_terms: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionTermsResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailChangeRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_data_export: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DataExportResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_data_export: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                export_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DataExportResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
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
                "application/json": components["schemas"]["PasswordChangeRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_retained_contracts: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RetainedContractPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailConfirmationRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_email_confirmation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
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
                "application/json": components["schemas"]["RegistrationRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_password_reset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetCodeRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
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
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_line_suggestions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LineSuggestionPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_budget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                budget_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BudgetResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_budget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                budget_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SaveBudgetRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BudgetResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_budget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                budget_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_budget_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                budget_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BudgetPdfRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BudgetPdfResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_budget_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                budget_id: string;
                pdf_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BudgetPdfResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_budget_approval: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                budget_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordApprovalRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BudgetResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_budget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                budget_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SendBudgetRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BudgetResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_clients: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_client: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewClientRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_client: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClientRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_company: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_company: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanyRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_courses: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoursePage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_dashboard: {
        parameters: {
            query?: {
                period?: components["schemas"]["PeriodName"];
                startDate?: string | null;
                endDate?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DashboardResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_project_ranking: {
        parameters: {
            query?: {
                period?: components["schemas"]["PeriodName"];
                startDate?: string | null;
                endDate?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectRankingResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_estimates: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EstimatePage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_estimate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewEstimateRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EstimateResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_estimate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                estimate_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EstimateRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EstimateResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_estimate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                estimate_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteCodeRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitedProjectResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    redeem_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteCodeRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitedProjectResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_lesson_progress: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LessonProgressPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_lesson: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                lesson_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LessonResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_lesson_progress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                lesson_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LessonProgressRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_unread_messages: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadMessagesResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approve_milestone: {
        parameters: {
            query?: {
                expectedBalance?: string | null;
            };
            header?: never;
            path: {
                milestone_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MilestoneResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_milestone_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                milestone_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MilestoneResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dispute_milestone: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                milestone_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DisputeRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MilestoneResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_payment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                milestone_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordPaymentRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MilestoneResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reverse_payment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                milestone_id: string;
                payment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MilestoneResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_milestone: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                milestone_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MilestoneResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_period_entries: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                period?: components["schemas"]["PeriodName"];
                startDate?: string | null;
                endDate?: string | null;
                kind?: components["schemas"]["EntryKind"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PeriodEntryPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_money_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MoneyEntryRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MoneyEntryResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_money_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_money_export: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PeriodRequest"];
            };
        };
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MoneyExportResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_money_export: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                export_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MoneyExportResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notification_preferences: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPreferenceListResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_notification_preference: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationPreferenceRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notifications: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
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
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_unread_notifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadNotificationsResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_notification_read: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notification_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_operator_courses: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoursePage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_course: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CourseRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CourseResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_course: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                course_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CourseRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CourseResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_course: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                course_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    order_lessons: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                course_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LessonOrderRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_lesson: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                course_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewLessonRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LessonResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_imports: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogueImportPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_import: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewImportRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportUploadResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_import: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                import_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogueImportResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    discard_import: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                import_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    analyze_import: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                import_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportOptions"];
            };
        };
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogueImportResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_import: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                import_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportConfirmationRequest"];
            };
        };
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogueImportResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_import_issues: {
        parameters: {
            query?: {
                isHeading?: boolean;
                cursor?: string | null;
            };
            header?: never;
            path: {
                import_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportIssuePage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_operator_lesson: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                lesson_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LessonResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_lesson: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                lesson_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LessonRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LessonResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_lesson: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                lesson_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_lesson_publication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                lesson_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LessonPublicationRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_all_suppliers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupplierPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_supplier: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SupplierRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupplierResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_supplier: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                supplier_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SupplierRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupplierResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receive_payment_webhook: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_portal_budget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                budget_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PortalBudgetResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approve_budget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                budget_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PortalBudgetResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reject_budget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                budget_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RejectBudgetRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PortalBudgetResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_portal_projects: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PortalProjectPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_portal_budgets: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PortalBudgetSummaryPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_product_categories: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductCategoryPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_product_facets: {
        parameters: {
            query?: {
                supplierId?: string | null;
                category?: string | null;
                finish?: string | null;
                trainingId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductFacetsResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_products: {
        parameters: {
            query?: {
                supplierId?: string | null;
                category?: string | null;
                finish?: string | null;
                trainingId?: string | null;
                query?: string;
                sort?: components["schemas"]["ProductSort"];
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductSearchPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_product: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                product_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductDetailResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_projects: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_project: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewProjectRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_project: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProjectRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_budgets: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BudgetSummaryPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_budget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewBudgetRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BudgetResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_project: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_contract: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContractResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    replace_milestones: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MilestonePlanRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContractResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_contract: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewContractRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContractResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_contract_basis: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContractBasisResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_cost_plan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CostPlanResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    finish_project: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InviteResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_mandate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MandateRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContractResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_mandate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_members: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_messages: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                after?: number | null;
                before?: number | null;
            };
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageListResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_money_entries: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MoneyEntryPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_money_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewMoneyEntryRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MoneyEntryResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_participants: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ParticipantListResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_purchase_list: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PurchaseListResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_purchase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchaseRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PurchaseListResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    advance_read_mark: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadMarkRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reopen_project: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_reports: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    publish_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewReportRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                project_id: string;
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_active_suppliers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupplierPage"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_upload_target: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UploadRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadTargetResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    complete_upload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                upload_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MediaResponse"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
