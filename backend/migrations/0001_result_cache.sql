CREATE UNLOGGED TABLE "cached_results" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"input_hash" text NOT NULL,
	"date" date NOT NULL,
	"json" text NOT NULL,
	CONSTRAINT "cached_results_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
ALTER TABLE "cached_results" ADD CONSTRAINT "cached_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;