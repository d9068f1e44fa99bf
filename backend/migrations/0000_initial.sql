CREATE TABLE "academy_progress" (
	"user_id" uuid NOT NULL,
	"tasks_done" text[] NOT NULL,
	"completed_at" timestamp with time zone,
	CONSTRAINT "academy_progress_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"language" text DEFAULT 'tr' NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"is_crash_reporting_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "plan_grants" (
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	CONSTRAINT "plan_grants_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"store" text NOT NULL,
	"purchase_token" text NOT NULL,
	"plan" text NOT NULL,
	"is_active" boolean NOT NULL,
	"will_renew" boolean NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"next_check_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "case_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"case_id" text NOT NULL,
	"answer" text NOT NULL,
	"grade" integer NOT NULL,
	"review" jsonb NOT NULL,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "cv_fixes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"cv_version_id" uuid NOT NULL,
	"line_id" text NOT NULL,
	"kind" text NOT NULL,
	"suggestion" text NOT NULL,
	"status" text NOT NULL,
	"accepted_text" text,
	"rule" text NOT NULL,
	"fingerprint" text NOT NULL,
	"rank" integer NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cv_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"sequence" bigserial NOT NULL,
	"parent_id" uuid,
	"job_id" uuid,
	"title" text NOT NULL,
	"origin" text NOT NULL,
	"language" text NOT NULL,
	"lines" jsonb NOT NULL,
	"ats_score" integer NOT NULL,
	"verdict" text NOT NULL,
	"report" jsonb NOT NULL,
	"advice_language" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "expert_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"topic" text NOT NULL,
	"preferred_times" text NOT NULL,
	"scheduled_at" timestamp with time zone,
	"meeting_url" text,
	"cancelled_at" timestamp with time zone,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "daily_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"subject_key" text NOT NULL,
	"text" text NOT NULL,
	"target" text NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mock_recordings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"session_id" uuid NOT NULL,
	"turn_index" integer NOT NULL,
	"audio" "bytea" NOT NULL,
	"format" text NOT NULL,
	"language" text NOT NULL,
	"lease_expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "mock_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"role" text NOT NULL,
	"question_set_id" text NOT NULL,
	"title" jsonb NOT NULL,
	"mode" text NOT NULL,
	"language" text NOT NULL,
	"turns" jsonb NOT NULL,
	"score" integer,
	"previous_score" integer,
	"verdict" jsonb,
	"verdict_text" text,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"company" text NOT NULL,
	"role" text NOT NULL,
	"source_url" text,
	"posting_text" text NOT NULL,
	"keywords" jsonb NOT NULL,
	"facts" jsonb NOT NULL,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "log_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"amount" integer,
	"date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"kind" text NOT NULL,
	"company" text NOT NULL,
	"role" text NOT NULL,
	"amount_type" text NOT NULL,
	"monthly_amount" numeric(12, 2) NOT NULL,
	"payments_per_year" integer NOT NULL,
	"annual_bonus" numeric(12, 2) NOT NULL,
	"monthly_meal_card" numeric(12, 2) NOT NULL,
	"monthly_transport" numeric(12, 2) NOT NULL,
	"has_health_insurance" boolean NOT NULL,
	"raises_per_year" integer NOT NULL,
	"benefits" text NOT NULL,
	"deadline" date,
	"start_month" integer NOT NULL,
	"carried_tax_base" numeric(12, 2) NOT NULL,
	"band_query" jsonb,
	"application_id" uuid,
	"includes_other_offers" boolean NOT NULL,
	"current_salary" jsonb,
	"can_keep_searching" boolean NOT NULL,
	"alternatives" text NOT NULL,
	"idempotency_key" text,
	"script_rewrites" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "onboarding_profiles" (
	"user_id" uuid NOT NULL,
	"function" text NOT NULL,
	"years_exp" integer NOT NULL,
	"city" text NOT NULL,
	"target" text NOT NULL,
	"target_function" text,
	"band_query" jsonb NOT NULL,
	"recalculation_month" text NOT NULL,
	"recalculation_count" integer NOT NULL,
	CONSTRAINT "onboarding_profiles_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "pay_datasets" (
	"name" text PRIMARY KEY NOT NULL,
	"entries" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "salary_lookups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"band" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_audits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"headline" jsonb NOT NULL,
	"about" jsonb NOT NULL,
	"activity" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "company_follows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"company" text NOT NULL,
	"ticker_code" text
);
--> statement-breakpoint
CREATE TABLE "signals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"content_hash" text NOT NULL,
	"link_hash" text NOT NULL,
	"subject_keys" text[] NOT NULL,
	"topic" text NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"source_url" text NOT NULL,
	"origin" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "signals_contentHash_unique" UNIQUE("content_hash"),
	CONSTRAINT "signals_linkHash_unique" UNIQUE("link_hash")
);
--> statement-breakpoint
CREATE TABLE "skill_trends" (
	"job_function" text NOT NULL,
	"keyword_id" text NOT NULL,
	"share_increase" double precision NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "skill_trends_job_function_keyword_id_pk" PRIMARY KEY("job_function","keyword_id")
);
--> statement-breakpoint
CREATE TABLE "skills" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"keyword_id" text,
	"level" integer NOT NULL,
	"last_used" date,
	"is_gap" boolean NOT NULL,
	"premium" double precision,
	"outlook" double precision,
	"weeks_to_bridge" integer
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_verifier_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_requests" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"app_redirect_uri" text NOT NULL,
	"app_state" text NOT NULL,
	"code_verifier_hash" text NOT NULL,
	"language" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"provider" text NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"encrypted_refresh_token" text
);
--> statement-breakpoint
CREATE TABLE "speech_clips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"text_hash" text NOT NULL,
	"audio" "bytea" NOT NULL,
	"duration_ms" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_mutations" (
	"user_id" uuid NOT NULL,
	"mutation_id" text NOT NULL,
	"applied_at" timestamp with time zone NOT NULL,
	CONSTRAINT "applied_mutations_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "record_clocks" (
	"user_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"record_id" uuid NOT NULL,
	"clocks" jsonb NOT NULL,
	CONSTRAINT "record_clocks_user_id_entity_record_id_pk" PRIMARY KEY("user_id","entity","record_id")
);
--> statement-breakpoint
CREATE TABLE "cover_letters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"job_id" uuid NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tailorings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"job_id" uuid NOT NULL,
	"cv_version_id" uuid NOT NULL,
	"source_lines" jsonb NOT NULL,
	"changes" jsonb NOT NULL,
	"removed_suggestions" jsonb NOT NULL,
	"score_before" integer NOT NULL,
	"score_after" integer NOT NULL,
	"advice" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"job_id" uuid,
	"company" text NOT NULL,
	"role" text NOT NULL,
	"source_url" text,
	"stage" text NOT NULL,
	"outcome" text,
	"director_note" text NOT NULL,
	"director_note_translations" jsonb,
	"stage_changed_at" timestamp with time zone NOT NULL,
	"stage_history" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"contact_name" text,
	"contact_email" text,
	"contact_phone" text,
	"next_event_at" timestamp with time zone,
	"next_event_type" text,
	"cv_version_id" uuid,
	"followed_up_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "usage_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"meter" text NOT NULL,
	"month" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp with time zone,
	"idempotency_key" text,
	"result" jsonb
);
--> statement-breakpoint
ALTER TABLE "academy_progress" ADD CONSTRAINT "academy_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_grants" ADD CONSTRAINT "plan_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_attempts" ADD CONSTRAINT "case_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cv_fixes" ADD CONSTRAINT "cv_fixes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cv_fixes" ADD CONSTRAINT "cv_fixes_cv_version_id_cv_versions_id_fk" FOREIGN KEY ("cv_version_id") REFERENCES "public"."cv_versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cv_versions" ADD CONSTRAINT "cv_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cv_versions" ADD CONSTRAINT "cv_versions_parent_id_cv_versions_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."cv_versions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expert_sessions" ADD CONSTRAINT "expert_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_actions" ADD CONSTRAINT "daily_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_recordings" ADD CONSTRAINT "mock_recordings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_recordings" ADD CONSTRAINT "mock_recordings_session_id_mock_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."mock_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_sessions" ADD CONSTRAINT "mock_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_profiles" ADD CONSTRAINT "onboarding_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "salary_lookups" ADD CONSTRAINT "salary_lookups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_audits" ADD CONSTRAINT "profile_audits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_follows" ADD CONSTRAINT "company_follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skills" ADD CONSTRAINT "skills_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "speech_clips" ADD CONSTRAINT "speech_clips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_mutations" ADD CONSTRAINT "applied_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_clocks" ADD CONSTRAINT "record_clocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cover_letters" ADD CONSTRAINT "cover_letters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cover_letters" ADD CONSTRAINT "cover_letters_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tailorings" ADD CONSTRAINT "tailorings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tailorings" ADD CONSTRAINT "tailorings_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tailorings" ADD CONSTRAINT "tailorings_cv_version_id_cv_versions_id_fk" FOREIGN KEY ("cv_version_id") REFERENCES "public"."cv_versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_cv_version_id_cv_versions_id_fk" FOREIGN KEY ("cv_version_id") REFERENCES "public"."cv_versions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_records" ADD CONSTRAINT "usage_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_deletion_requested_at_index" ON "users" USING btree ("deletion_requested_at") WHERE deletion_requested_at is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "subscriptions_store_purchase_token_index" ON "subscriptions" USING btree ("store","purchase_token");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at") WHERE next_check_at is not null;--> statement-breakpoint
CREATE INDEX "case_attempts_user_id_created_at_index" ON "case_attempts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "case_attempts_user_id_idempotency_key_index" ON "case_attempts" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "cv_fixes_version_index" ON "cv_fixes" USING btree ("cv_version_id","fingerprint");--> statement-breakpoint
CREATE INDEX "cv_fixes_user_index" ON "cv_fixes" USING btree ("user_id","status");--> statement-breakpoint
CREATE INDEX "cv_versions_user_index" ON "cv_versions" USING btree ("user_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "cv_versions_parent_index" ON "cv_versions" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "expert_sessions_user_id_index" ON "expert_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "daily_actions_user_id_date_index" ON "daily_actions" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "mock_recordings_user_id_index" ON "mock_recordings" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "mock_recordings_session_id_turn_index_index" ON "mock_recordings" USING btree ("session_id","turn_index");--> statement-breakpoint
CREATE INDEX "mock_sessions_user_id_created_at_index" ON "mock_sessions" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "mock_sessions_user_id_idempotency_key_index" ON "mock_sessions" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "jobs_user_id_created_at_index" ON "jobs" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_user_id_idempotency_key_index" ON "jobs" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "log_entries_user_id_date_index" ON "log_entries" USING btree ("user_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_user_id_idempotency_key_index" ON "offers" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "offers_application_id_index" ON "offers" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "salary_lookups_user_id_created_at_index" ON "salary_lookups" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "profile_audits_user_id_created_at_index" ON "profile_audits" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "company_follows_user_id_index" ON "company_follows" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "signals_subject_keys_index" ON "signals" USING gin ("subject_keys");--> statement-breakpoint
CREATE INDEX "skills_user_id_index" ON "skills" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "authorization_codes_user_id_index" ON "authorization_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "identities_issuer_subject_index" ON "identities" USING btree ("issuer","subject");--> statement-breakpoint
CREATE UNIQUE INDEX "speech_clips_user_id_text_hash_index" ON "speech_clips" USING btree ("user_id","text_hash");--> statement-breakpoint
CREATE INDEX "speech_clips_expires_at_index" ON "speech_clips" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "cover_letters_user_id_index" ON "cover_letters" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cover_letters_job_id_index" ON "cover_letters" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "tailorings_user_id_index" ON "tailorings" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tailorings_job_id_index" ON "tailorings" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "tailorings_cv_version_id_index" ON "tailorings" USING btree ("cv_version_id");--> statement-breakpoint
CREATE INDEX "applications_user_id_index" ON "applications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "applications_job_id_index" ON "applications" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "applications_cv_version_id_index" ON "applications" USING btree ("cv_version_id");--> statement-breakpoint
CREATE INDEX "usage_records_user_id_month_index" ON "usage_records" USING btree ("user_id","month");--> statement-breakpoint
CREATE UNIQUE INDEX "usage_records_user_id_idempotency_key_index" ON "usage_records" USING btree ("user_id","idempotency_key");