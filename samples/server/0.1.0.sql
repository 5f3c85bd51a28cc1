-- A database as version 0.1.0 wrote it (pg_dump, without its secrets and sessions). Every later version must open it.
-- Never edit it: add a sample for each release that changes the schema.
CREATE TABLE public.accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    curator boolean DEFAULT false NOT NULL,
    display_name text NOT NULL,
    bio text DEFAULT ''::text NOT NULL,
    avatar_id uuid,
    anonymous_default boolean DEFAULT false NOT NULL,
    sync_revision integer DEFAULT 0 NOT NULL,
    sync_bytes integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.entries (
    id uuid NOT NULL,
    creator_id uuid,
    request_id text,
    anonymous boolean NOT NULL,
    status text NOT NULL,
    recipe json NOT NULL,
    photos json NOT NULL,
    look_key text NOT NULL,
    queue_position integer,
    verified_by uuid,
    reject_reason text,
    submitted_at timestamp with time zone DEFAULT now() NOT NULL,
    published_at timestamp with time zone,
    CONSTRAINT entries_status_check CHECK ((status = ANY (ARRAY['starter'::text, 'pending'::text, 'verified'::text, 'rejected'::text, 'takenDown'::text, 'withdrawn'::text])))
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.listings (
    "position" integer NOT NULL,
    entry_id uuid NOT NULL,
    credited_id uuid,
    sort_name text NOT NULL COLLATE pg_catalog."C",
    terms tsvector NOT NULL
);
ALTER TABLE ONLY public.listings ALTER COLUMN terms SET STATISTICS 1000;
ALTER TABLE public.listings ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.listings_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.media (
    id uuid NOT NULL,
    purpose text NOT NULL,
    owner_id uuid,
    entry_id uuid,
    bundled_name text,
    digest text,
    width integer NOT NULL,
    height integer NOT NULL,
    bytes integer NOT NULL,
    touched_at timestamp with time zone DEFAULT now() NOT NULL,
    CONSTRAINT media_purpose_check CHECK ((purpose = ANY (ARRAY['draft'::text, 'upload'::text, 'entry'::text, 'avatar'::text, 'discarded'::text])))
);
CREATE SEQUENCE public.queue_positions
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.records (
    account_id uuid NOT NULL,
    kind text NOT NULL,
    id text NOT NULL,
    revision integer NOT NULL,
    data text,
    media_ids uuid[] NOT NULL
);
CREATE TABLE public.removal_requests (
    id integer NOT NULL,
    entry_id uuid NOT NULL,
    reason text NOT NULL,
    contact text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
ALTER TABLE public.removal_requests ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.removal_requests_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.secrets (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    account_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sync_receipts (
    account_id uuid NOT NULL,
    digest text NOT NULL,
    revision integer NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.tags (
    name text NOT NULL COLLATE pg_catalog."C",
    uses integer NOT NULL
);
INSERT INTO public.accounts VALUES
	('941e729c-d4dc-4dd7-a669-daef307b73d1', 'curator@example.com', 'scrypt$32768$8$3$s0uQ4w5imKZ6uzQrDh7yMA$1TV-5y_K49hLIpgVLIX9UTDiAuPCIMcIDb4f_ux6MqU', true, 'Sample Curator', '', NULL, false, 0, 0, '2027-01-06 08:21:48.168264+00'),
	('314e4c55-f31c-4a34-baa4-3cd8d3721ac5', 'creator@example.com', 'scrypt$32768$8$3$AjLUG7q3e5Cb-Gz8Ynitxw$bJjawA-UKJ2xd69NH6DAxC7dzc3qOdSe4ET1emHe1kk', false, 'Sample Creator', 'A sample account.', NULL, false, 3, 674, '2027-01-06 08:21:47.85585+00');
INSERT INTO public.entries VALUES
	('f784b3dc-4c00-4928-aada-aa339699abc6', NULL, NULL, false, 'starter', '{"name":"Field Notebook","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 12800","exposureAdvice":"0 to +1/3","baseSim":"acrosG","monoWC":2,"monoMG":0,"grainStrength":"strong","grainSize":"large","colorChromeEffect":"off","colorChromeBlue":"off","wbMode":"auto","wbKelvin":null,"wbShiftR":0,"wbShiftB":0,"dynamicRange":"DR200","dRangePriority":"off","highlight":0,"shadow":1,"color":0,"sharpness":0,"highIsoNR":-4,"clarity":0,"tags":["black and white","forest","vintage","everyday"]}', '[{"url":"/media/bea4e289-ceda-4236-b4a4-442c7e1e6bce","thumbUrl":"/media/bea4e289-ceda-4236-b4a4-442c7e1e6bce/thumb","width":1280,"height":852,"illustration":true,"credit":{"photographer":"Aitzol Berasategi","licence":"CC BY 4.0"}}]', 'acrosG,2,0,strong,large,off,off,auto,,0,0,DR200,off,0,1,,0,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.08+00'),
	('449342d7-9365-4630-8008-84a18d5aed1a', NULL, NULL, false, 'starter', '{"name":"Moss After Rain","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 3200","exposureAdvice":"-2/3 to 0","baseSim":"astia","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"strong","colorChromeBlue":"off","wbMode":"kelvin","wbKelvin":5600,"wbShiftR":-1,"wbShiftB":-2,"dynamicRange":"DR100","dRangePriority":"off","highlight":1,"shadow":2,"color":2,"sharpness":1,"highIsoNR":-4,"clarity":0,"tags":["forest","overcast","vivid"]}', '[{"url":"/media/36ce5af1-6e04-4ccb-b160-b6ea2c1838ae","thumbUrl":"/media/36ce5af1-6e04-4ccb-b160-b6ea2c1838ae/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Risto Saukonpää","licence":"LGPL 3.0"}}]', 'astia,,,off,,strong,off,kelvin,5600,-1,-2,DR100,off,1,2,2,1,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.08+00'),
	('340ef448-fae5-4823-9293-9fb252933bc5', NULL, NULL, false, 'starter', '{"name":"Silver Gallery","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 6400","exposureAdvice":"+1/3 to +1","baseSim":"eternaBleachBypass","monoWC":null,"monoMG":null,"grainStrength":"weak","grainSize":"small","colorChromeEffect":"off","colorChromeBlue":"off","wbMode":"autoWhite","wbKelvin":null,"wbShiftR":0,"wbShiftB":-1,"dynamicRange":"DR400","dRangePriority":"off","highlight":-0.5,"shadow":-1,"color":-1,"sharpness":0,"highIsoNR":-4,"clarity":0,"tags":["muted","cinematic","indoor"]}', '[{"url":"/media/13d0ea7f-7423-4c7f-b968-cf1faf0a335f","thumbUrl":"/media/13d0ea7f-7423-4c7f-b968-cf1faf0a335f/thumb","width":1280,"height":960,"illustration":true,"credit":{"photographer":"Peter Nerlich","licence":"CC BY-SA 4.0"}}]', 'eternaBleachBypass,,,weak,small,off,off,autoWhite,,0,-1,DR400,off,-0.5,-1,-1,0,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.08+00'),
	('45c452c2-247f-4117-b52a-01d098521d61', NULL, NULL, false, 'starter', '{"name":"Salt Flats","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 3200","exposureAdvice":"+1/3 to +1","baseSim":"classicChrome","monoWC":null,"monoMG":null,"grainStrength":"weak","grainSize":"small","colorChromeEffect":"off","colorChromeBlue":"weak","wbMode":"daylight","wbKelvin":null,"wbShiftR":1,"wbShiftB":-2,"dynamicRange":"DR400","dRangePriority":"off","highlight":-2,"shadow":-1,"color":-1,"sharpness":0,"highIsoNR":-4,"clarity":0,"tags":["daylight","architecture","muted","summer"]}', '[{"url":"/media/56e99b04-a01f-4eb1-81b7-8e9df10b3818","thumbUrl":"/media/56e99b04-a01f-4eb1-81b7-8e9df10b3818/thumb","width":1280,"height":720,"illustration":true,"credit":{"photographer":"Sander Klootwijk","licence":"CC BY-SA 4.0"}}]', 'classicChrome,,,weak,small,off,weak,daylight,,1,-2,DR400,off,-2,-1,-1,0,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.08+00'),
	('869e44dd-50a1-4571-b0b8-cac48a3584cc', NULL, NULL, false, 'starter', '{"name":"Larch Country","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 3200","exposureAdvice":"0 to +1/3","baseSim":"realaAce","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"weak","colorChromeBlue":"weak","wbMode":"daylight","wbKelvin":null,"wbShiftR":1,"wbShiftB":-1,"dynamicRange":"DR400","dRangePriority":"off","highlight":-1,"shadow":0,"color":1,"sharpness":0,"highIsoNR":-4,"clarity":0,"tags":["landscape","autumn","natural","everyday"]}', '[{"url":"/media/99151ebb-92a8-47b2-aa33-e2b454b1a386","thumbUrl":"/media/99151ebb-92a8-47b2-aa33-e2b454b1a386/thumb","width":1280,"height":852,"illustration":true,"credit":{"photographer":"Aitzol Berasategi","licence":"CC BY 4.0"}}]', 'realaAce,,,off,,weak,weak,daylight,,1,-1,DR400,off,-1,0,1,0,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.08+00'),
	('11f3b0a9-ed67-4a9b-ae85-33f9d4e3dee4', NULL, NULL, false, 'starter', '{"name":"Lamplight Supper","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 12800","exposureAdvice":"0 to +1/3","baseSim":"proNegStd","monoWC":null,"monoMG":null,"grainStrength":"weak","grainSize":"small","colorChromeEffect":"weak","colorChromeBlue":"off","wbMode":"kelvin","wbKelvin":3800,"wbShiftR":2,"wbShiftB":-2,"dynamicRange":"DR200","dRangePriority":"off","highlight":-1,"shadow":0,"color":1,"sharpness":-1,"highIsoNR":-4,"clarity":0,"tags":["indoor","warm","night","portrait"]}', '[{"url":"/media/e2fe0ce7-7585-418e-9dd2-89cff0f2c6a3","thumbUrl":"/media/e2fe0ce7-7585-418e-9dd2-89cff0f2c6a3/thumb","width":854,"height":1280,"illustration":true,"credit":{"photographer":"Jakub Mede","licence":"CC BY 4.0"}}]', 'proNegStd,,,weak,small,weak,off,kelvin,3800,2,-2,DR200,off,-1,0,1,-1,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.08+00'),
	('2dec8d36-1a06-45f7-ab7d-429108b2015b', NULL, NULL, false, 'starter', '{"name":"Thin Air","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 3200","exposureAdvice":"-1/3 to 0","baseSim":"monochromeR","monoWC":0,"monoMG":0,"grainStrength":"off","grainSize":"small","colorChromeEffect":"off","colorChromeBlue":"off","wbMode":"daylight","wbKelvin":null,"wbShiftR":0,"wbShiftB":0,"dynamicRange":"DR400","dRangePriority":"off","highlight":1,"shadow":2,"color":0,"sharpness":2,"highIsoNR":-4,"clarity":0,"tags":["black and white","landscape","contrast"]}', '[{"url":"/media/500b09f2-7409-4616-9572-a289fc93b7c0","thumbUrl":"/media/500b09f2-7409-4616-9572-a289fc93b7c0/thumb","width":1280,"height":960,"illustration":true,"credit":{"photographer":"Aitzol Berasategi","licence":"CC BY 4.0"}}]', 'monochromeR,0,0,off,,off,off,daylight,,0,0,DR400,off,1,2,,2,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.08+00'),
	('662dbc65-1e68-4010-aec0-eca0b6e6f7fd', NULL, NULL, false, 'starter', '{"name":"Faded Boardwalk","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 6400","exposureAdvice":"+1/3 to +1","baseSim":"classicNeg","monoWC":null,"monoMG":null,"grainStrength":"strong","grainSize":"large","colorChromeEffect":"off","colorChromeBlue":"strong","wbMode":"kelvin","wbKelvin":6300,"wbShiftR":-3,"wbShiftB":-5,"dynamicRange":"DR400","dRangePriority":"off","highlight":-1,"shadow":2,"color":-1,"sharpness":-3,"highIsoNR":-4,"clarity":-3,"tags":["vintage","summer","travel"]}', '[{"url":"/media/b20de8ba-7c87-4827-9545-1fd1afe3c671","thumbUrl":"/media/b20de8ba-7c87-4827-9545-1fd1afe3c671/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Maciej Wiklo","licence":"LGPL 3.0"}}]', 'classicNeg,,,strong,large,off,strong,kelvin,6300,-3,-5,DR400,off,-1,2,-1,-3,-4,-3', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.08+00'),
	('1b6593ea-0e0d-4fd6-b1a7-c0343b2ca5e7', NULL, NULL, false, 'starter', '{"name":"Porch Portrait","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 6400","exposureAdvice":"+1/3 to +2/3","baseSim":"proNegHi","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"weak","colorChromeBlue":"off","wbMode":"auto","wbKelvin":null,"wbShiftR":1,"wbShiftB":-1,"dynamicRange":"DR200","dRangePriority":"off","highlight":-1,"shadow":0,"color":1,"sharpness":-1,"highIsoNR":-4,"clarity":0,"tags":["portrait","everyday","natural"]}', '[{"url":"/media/af0de3da-07f9-449b-99e5-5a082058992e","thumbUrl":"/media/af0de3da-07f9-449b-99e5-5a082058992e/thumb","width":852,"height":1280,"illustration":true,"credit":{"photographer":"Aitzol Berasategi","licence":"CC BY 4.0"}}]', 'proNegHi,,,off,,weak,off,auto,,1,-1,DR200,off,-1,0,1,-1,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.08+00'),
	('a8e970ad-0619-4f29-b10e-b4ea45445211', NULL, NULL, false, 'starter', '{"name":"Last Ferry","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 12800","exposureAdvice":"-1 to -1/3","baseSim":"eterna","monoWC":null,"monoMG":null,"grainStrength":"weak","grainSize":"large","colorChromeEffect":"off","colorChromeBlue":"strong","wbMode":"kelvin","wbKelvin":4000,"wbShiftR":-2,"wbShiftB":3,"dynamicRange":"DR200","dRangePriority":"off","highlight":0,"shadow":1,"color":1,"sharpness":-2,"highIsoNR":-4,"clarity":0,"tags":["blue hour","cinematic","moody","night"]}', '[{"url":"/media/970c0545-8ae8-4a88-98d7-d6061871ef0b","thumbUrl":"/media/970c0545-8ae8-4a88-98d7-d6061871ef0b/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Risto Saukonpää","licence":"LGPL 3.0"}}]', 'eterna,,,weak,large,off,strong,kelvin,4000,-2,3,DR200,off,0,1,1,-2,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('9afb566c-2e36-4022-b424-24456dd9bca6', NULL, NULL, false, 'starter', '{"name":"Soda Fountain","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 3200","exposureAdvice":"+2/3 to +1 1/3","baseSim":"astia","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"off","colorChromeBlue":"weak","wbMode":"auto","wbKelvin":null,"wbShiftR":2,"wbShiftB":3,"dynamicRange":"DR400","dRangePriority":"off","highlight":-2,"shadow":-1,"color":2,"sharpness":-1,"highIsoNR":-4,"clarity":0,"tags":["pastel","daylight","soft"]}', '[{"url":"/media/0fc1375b-a64e-4876-8937-03acf5de1e70","thumbUrl":"/media/0fc1375b-a64e-4876-8937-03acf5de1e70/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Dmitri Popov","licence":"LGPL 3.0"}}]', 'astia,,,off,,off,weak,auto,,2,3,DR400,off,-2,-1,2,-1,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('fedf43d7-5a80-4be0-899c-3a947758bb1d', NULL, NULL, false, 'starter', '{"name":"Kite Weather","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 3200","exposureAdvice":"-1/3 to +1/3","baseSim":"provia","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"weak","colorChromeBlue":"strong","wbMode":"daylight","wbKelvin":null,"wbShiftR":0,"wbShiftB":1,"dynamicRange":"DR200","dRangePriority":"off","highlight":0,"shadow":1,"color":3,"sharpness":1,"highIsoNR":-4,"clarity":0,"tags":["daylight","travel","vivid"]}', '[{"url":"/media/67d0192d-cc02-4349-8303-9c125e98324f","thumbUrl":"/media/67d0192d-cc02-4349-8303-9c125e98324f/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Risto Saukonpää","licence":"LGPL 3.0"}}]', 'provia,,,off,,weak,strong,daylight,,0,1,DR200,off,0,1,3,1,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('6fe0485f-9d2c-49fe-9312-30e51fc4883a', NULL, NULL, false, 'starter', '{"name":"Fog Pier","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 12800","exposureAdvice":"+1/3 to +1","baseSim":"acros","monoWC":0,"monoMG":0,"grainStrength":"weak","grainSize":"large","colorChromeEffect":"off","colorChromeBlue":"off","wbMode":"daylight","wbKelvin":null,"wbShiftR":0,"wbShiftB":0,"dynamicRange":"DR400","dRangePriority":"off","highlight":-1,"shadow":-1,"color":0,"sharpness":-1,"highIsoNR":-4,"clarity":-2,"tags":["black and white","overcast","soft"]}', '[{"url":"/media/43a6238e-52c7-4510-9373-296cd3165a31","thumbUrl":"/media/43a6238e-52c7-4510-9373-296cd3165a31/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Risto Saukonpää","licence":"LGPL 3.0"}}]', 'acros,0,0,weak,large,off,off,daylight,,0,0,DR400,off,-1,-1,,-1,-4,-2', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('96ffec51-6e3f-468c-accc-1fbca08324b6', NULL, NULL, false, 'starter', '{"name":"October Pocket","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 6400","exposureAdvice":"0 to +2/3","baseSim":"classicNeg","monoWC":null,"monoMG":null,"grainStrength":"strong","grainSize":"small","colorChromeEffect":"strong","colorChromeBlue":"weak","wbMode":"shade","wbKelvin":null,"wbShiftR":2,"wbShiftB":-2,"dynamicRange":"DR400","dRangePriority":"off","highlight":-1,"shadow":0,"color":2,"sharpness":-2,"highIsoNR":-4,"clarity":0,"tags":["autumn","warm","vintage"]}', '[{"url":"/media/c0e0c484-a7ce-4fe0-8938-4ddf1e12aafd","thumbUrl":"/media/c0e0c484-a7ce-4fe0-8938-4ddf1e12aafd/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Martin Klapetek","licence":"LGPL 3.0"}}]', 'classicNeg,,,strong,small,strong,weak,shade,,2,-2,DR400,off,-1,0,2,-2,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('1743e63b-5f50-4c52-8b3c-e912a6cdc500', NULL, NULL, false, 'starter', '{"name":"Violet Midnight","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 3200","exposureAdvice":"0 to +1/3","baseSim":"velvia","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"weak","colorChromeBlue":"off","wbMode":"fluorescent1","wbKelvin":null,"wbShiftR":3,"wbShiftB":4,"dynamicRange":"DR200","dRangePriority":"off","highlight":-1,"shadow":-1,"color":1,"sharpness":-1,"highIsoNR":-4,"clarity":0,"tags":["blue hour","landscape","vivid"]}', '[{"url":"/media/d6dd76df-c8d7-4577-982d-32ba2656ab9d","thumbUrl":"/media/d6dd76df-c8d7-4577-982d-32ba2656ab9d/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Risto Saukonpää","licence":"LGPL 3.0"}}]', 'velvia,,,off,,weak,off,fluorescent1,,3,4,DR200,off,-1,-1,1,-1,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('825c54b2-76ab-4cf6-a019-9bbc1e2c1af2', NULL, NULL, false, 'starter', '{"name":"Deep Pines","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 6400","exposureAdvice":"-1 to -1/3","baseSim":"classicChrome","monoWC":null,"monoMG":null,"grainStrength":"weak","grainSize":"small","colorChromeEffect":"strong","colorChromeBlue":"off","wbMode":"kelvin","wbKelvin":5200,"wbShiftR":-2,"wbShiftB":-2,"dynamicRange":"DR200","dRangePriority":"off","highlight":-1,"shadow":2,"color":1,"sharpness":-1,"highIsoNR":-4,"clarity":0,"tags":["forest","moody","overcast"]}', '[{"url":"/media/8a690e56-4224-4afd-8f3e-03470aade179","thumbUrl":"/media/8a690e56-4224-4afd-8f3e-03470aade179/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Risto Saukonpää","licence":"LGPL 3.0"}}]', 'classicChrome,,,weak,small,strong,off,kelvin,5200,-2,-2,DR200,off,-1,2,1,-1,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('c1207d61-fe49-4952-a827-eca0052b9728', NULL, NULL, false, 'starter', '{"name":"Market Red","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 6400","exposureAdvice":"0 to +1/3","baseSim":"classicNeg","monoWC":null,"monoMG":null,"grainStrength":"weak","grainSize":"small","colorChromeEffect":"strong","colorChromeBlue":"off","wbMode":"auto","wbKelvin":null,"wbShiftR":1,"wbShiftB":-2,"dynamicRange":"DR200","dRangePriority":"off","highlight":0,"shadow":1,"color":3,"sharpness":0,"highIsoNR":-4,"clarity":0,"tags":["street","food","contrast"]}', '[{"url":"/media/4ea5d230-622c-47e5-899c-87427a20cc11","thumbUrl":"/media/4ea5d230-622c-47e5-899c-87427a20cc11/thumb","width":1280,"height":866,"illustration":true,"credit":{"photographer":"Trevor \"Freespace\"","licence":"CC BY 4.0"}}]', 'classicNeg,,,weak,small,strong,off,auto,,1,-2,DR200,off,0,1,3,0,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('1bb9b8bb-29de-4468-b1f0-5e2980e00531', NULL, NULL, false, 'starter', '{"name":"Folded Steel","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 6400","exposureAdvice":"-2/3 to 0","baseSim":"acrosR","monoWC":-1,"monoMG":0,"grainStrength":"weak","grainSize":"small","colorChromeEffect":"off","colorChromeBlue":"off","wbMode":"auto","wbKelvin":null,"wbShiftR":0,"wbShiftB":0,"dynamicRange":"DR200","dRangePriority":"off","highlight":2,"shadow":3,"color":0,"sharpness":2,"highIsoNR":-4,"clarity":2,"tags":["black and white","architecture","contrast","street"]}', '[{"url":"/media/9f9bbcb2-7403-405a-8b96-17e54005769e","thumbUrl":"/media/9f9bbcb2-7403-405a-8b96-17e54005769e/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Sigi Sagi","licence":"LGPL 3.0"}}]', 'acrosR,-1,0,weak,small,off,off,auto,,0,0,DR200,off,2,3,,2,-4,2', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('9c6e8f68-c881-4668-b9ea-46c75c97632b', NULL, NULL, false, 'starter', '{"name":"Dandelion Hour","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 3200","exposureAdvice":"+1/3 to +1","baseSim":"nostalgicNeg","monoWC":null,"monoMG":null,"grainStrength":"weak","grainSize":"small","colorChromeEffect":"weak","colorChromeBlue":"off","wbMode":"daylight","wbKelvin":null,"wbShiftR":2,"wbShiftB":-3,"dynamicRange":"DR400","dRangePriority":"off","highlight":-1.5,"shadow":-0.5,"color":1,"sharpness":-2,"highIsoNR":-4,"clarity":-2,"tags":["golden hour","warm","soft","portrait"]}', '[{"url":"/media/625b71c0-8d72-40e0-bb47-95ca1b52b112","thumbUrl":"/media/625b71c0-8d72-40e0-bb47-95ca1b52b112/thumb","width":1280,"height":720,"illustration":true,"credit":{"photographer":"Clemens Engelhardt","licence":"CC0 1.0"}}]', 'nostalgicNeg,,,weak,small,weak,off,daylight,,2,-3,DR400,off,-1.5,-0.5,1,-2,-4,-2', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('d11a87e8-b768-438d-868a-d20edf08d9f6', NULL, NULL, false, 'starter', '{"name":"Harbour Evening","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 6400","exposureAdvice":"0 to +2/3","baseSim":"classicChrome","monoWC":null,"monoMG":null,"grainStrength":"weak","grainSize":"small","colorChromeEffect":"strong","colorChromeBlue":"weak","wbMode":"daylight","wbKelvin":null,"wbShiftR":3,"wbShiftB":-4,"dynamicRange":"DR400","dRangePriority":"off","highlight":-1,"shadow":1,"color":2,"sharpness":-1,"highIsoNR":-4,"clarity":0,"tags":["golden hour","travel","warm"]}', '[{"url":"/media/89592d02-6102-42b6-9a07-1406f81c2e4c","thumbUrl":"/media/89592d02-6102-42b6-9a07-1406f81c2e4c/thumb","width":1280,"height":800,"illustration":true,"credit":{"photographer":"Ian Hex","licence":"LGPL 3.0"}}]', 'classicChrome,,,weak,small,strong,weak,daylight,,3,-4,DR400,off,-1,1,2,-1,-4,0', NULL, NULL, NULL, '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.081+00'),
	('d198467f-6ce0-4959-a3d0-0b2c727bb698', '314e4c55-f31c-4a34-baa4-3cd8d3721ac5', '26fe485f-c642-4adb-bed8-30cf21ce3cf7', false, 'pending', '{"name":"Pending Look","maker":"Sample Creator","isoAdvice":"","exposureAdvice":"","baseSim":"classicNeg","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"off","colorChromeBlue":"off","wbMode":"kelvin","wbKelvin":2540,"wbShiftR":0,"wbShiftB":0,"dynamicRange":"DR100","dRangePriority":"off","highlight":-0.5,"shadow":0,"color":0,"sharpness":0,"highIsoNR":0,"clarity":0,"tags":["sample"]}', '[{"url":"/media/7853cb26-ae2d-46c4-b68e-2f6eb868770b","thumbUrl":"/media/7853cb26-ae2d-46c4-b68e-2f6eb868770b/thumb","width":60,"height":40,"illustration":false,"credit":null}]', 'classicNeg,,,off,,off,off,kelvin,2540,0,0,DR100,off,-0.5,0,0,0,0,0', 4, NULL, NULL, '2027-01-06 08:21:48.584769+00', NULL),
	('35116f2e-2199-48fe-87c6-f4d1a4ab7efd', '314e4c55-f31c-4a34-baa4-3cd8d3721ac5', '884cae3a-d6a5-4d92-a571-0602223e831d', false, 'verified', '{"name":"Credited Café","maker":"Sample Creator","isoAdvice":"","exposureAdvice":"","baseSim":"classicNeg","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"off","colorChromeBlue":"off","wbMode":"kelvin","wbKelvin":2510,"wbShiftR":0,"wbShiftB":0,"dynamicRange":"DR100","dRangePriority":"off","highlight":-0.5,"shadow":0,"color":0,"sharpness":0,"highIsoNR":0,"clarity":0,"tags":["sample"]}', '[{"url":"/media/7bd442d9-61f4-4961-a2e2-b83b9349e72b","thumbUrl":"/media/7bd442d9-61f4-4961-a2e2-b83b9349e72b/thumb","width":60,"height":40,"illustration":false,"credit":null}]', 'classicNeg,,,off,,off,off,kelvin,2510,0,0,DR100,off,-0.5,0,0,0,0,0', NULL, '941e729c-d4dc-4dd7-a669-daef307b73d1', NULL, '2027-01-06 08:21:48.522305+00', '2027-01-06 08:21:48.602+00'),
	('1c63d832-9708-4256-8a26-3c3d579f4c59', '314e4c55-f31c-4a34-baa4-3cd8d3721ac5', '1aa7b55a-e2c5-4bf2-abae-c677ba454d63', false, 'rejected', '{"name":"Rejected Look","maker":"Sample Creator","isoAdvice":"","exposureAdvice":"","baseSim":"classicNeg","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"off","colorChromeBlue":"off","wbMode":"kelvin","wbKelvin":2530,"wbShiftR":0,"wbShiftB":0,"dynamicRange":"DR100","dRangePriority":"off","highlight":-0.5,"shadow":0,"color":0,"sharpness":0,"highIsoNR":0,"clarity":0,"tags":["sample"]}', '[{"url":"/media/12694c46-cddf-451f-98ab-aafb41204b3d","thumbUrl":"/media/12694c46-cddf-451f-98ab-aafb41204b3d/thumb","width":60,"height":40,"illustration":false,"credit":null}]', 'classicNeg,,,off,,off,off,kelvin,2530,0,0,DR100,off,-0.5,0,0,0,0,0', NULL, NULL, 'The photo shows another look.', '2027-01-06 08:21:48.563519+00', NULL),
	('a0c8cad9-67c5-4470-8eb3-2d5595fcf86d', '314e4c55-f31c-4a34-baa4-3cd8d3721ac5', '6d17b79a-15f0-49b6-8ef9-ee47ed691466', true, 'verified', '{"name":"Anonymous Look","maker":"Anonymous","isoAdvice":"","exposureAdvice":"","baseSim":"classicNeg","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"off","colorChromeBlue":"off","wbMode":"kelvin","wbKelvin":2520,"wbShiftR":0,"wbShiftB":0,"dynamicRange":"DR100","dRangePriority":"off","highlight":-0.5,"shadow":0,"color":0,"sharpness":0,"highIsoNR":0,"clarity":0,"tags":["sample"]}', '[{"url":"/media/ec2f80eb-3452-494d-a21f-0bc76c523962","thumbUrl":"/media/ec2f80eb-3452-494d-a21f-0bc76c523962/thumb","width":60,"height":40,"illustration":false,"credit":null}]', 'classicNeg,,,off,,off,off,kelvin,2520,0,0,DR100,off,-0.5,0,0,0,0,0', 5, '941e729c-d4dc-4dd7-a669-daef307b73d1', NULL, '2027-01-06 08:21:48.544578+00', '2027-01-06 08:21:48.614+00'),
	('5809618e-c064-41ff-9cd6-1d4b337621c8', NULL, NULL, false, 'takenDown', '{"name":"Wet Paint","maker":"Camera Film Recipe","isoAdvice":"Auto, up to ISO 3200","exposureAdvice":"-1/3 to 0","baseSim":"velvia","monoWC":null,"monoMG":null,"grainStrength":"off","grainSize":"small","colorChromeEffect":"strong","colorChromeBlue":"strong","wbMode":"auto","wbKelvin":null,"wbShiftR":0,"wbShiftB":0,"dynamicRange":"DR200","dRangePriority":"off","highlight":1,"shadow":1,"color":4,"sharpness":1,"highIsoNR":-4,"clarity":0,"tags":["vivid","daylight","contrast"]}', '[{"url":"/media/e0e1cf96-92a7-40d4-96fd-111d9ea97d50","thumbUrl":"/media/e0e1cf96-92a7-40d4-96fd-111d9ea97d50/thumb","width":1280,"height":1007,"illustration":true,"credit":{"photographer":"Trevor \"Freespace\"","licence":"CC BY 4.0"}}]', 'velvia,,,off,,strong,strong,auto,,0,0,DR200,off,1,1,4,1,-4,0', NULL, NULL, 'A sample takedown.', '2027-01-06 08:21:47.078816+00', '2027-01-06 08:21:47.08+00');
INSERT INTO public.kysely_migration VALUES
	('0001-first-schema', '2027-01-06T08:21:47.071Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.listings OVERRIDING SYSTEM VALUE VALUES
	(1, 'f784b3dc-4c00-4928-aada-aa339699abc6', NULL, 'field notebook', '''#black and white'' ''#everyday'' ''#forest'' ''#vintage'' ''@acrosG'' ''acros'' ''and'' ''black'' ''camera'' ''everyday'' ''field'' ''film'' ''forest'' ''g'' ''notebook'' ''recipe'' ''vintage'' ''white'''),
	(2, '449342d7-9365-4630-8008-84a18d5aed1a', NULL, 'moss after rain', '''#forest'' ''#overcast'' ''#vivid'' ''@astia'' ''after'' ''astia'' ''camera'' ''film'' ''forest'' ''moss'' ''overcast'' ''rain'' ''recipe'' ''vivid'''),
	(3, '340ef448-fae5-4823-9293-9fb252933bc5', NULL, 'silver gallery', '''#cinematic'' ''#indoor'' ''#muted'' ''@eternaBleachBypass'' ''bleach'' ''bypass'' ''camera'' ''cinematic'' ''eterna'' ''film'' ''gallery'' ''indoor'' ''muted'' ''recipe'' ''silver'''),
	(4, '45c452c2-247f-4117-b52a-01d098521d61', NULL, 'salt flats', '''#architecture'' ''#daylight'' ''#muted'' ''#summer'' ''@classicChrome'' ''architecture'' ''camera'' ''chrome'' ''classic'' ''daylight'' ''film'' ''flats'' ''muted'' ''recipe'' ''salt'' ''summer'''),
	(5, '869e44dd-50a1-4571-b0b8-cac48a3584cc', NULL, 'larch country', '''#autumn'' ''#everyday'' ''#landscape'' ''#natural'' ''@realaAce'' ''ace'' ''autumn'' ''camera'' ''country'' ''everyday'' ''film'' ''landscape'' ''larch'' ''natural'' ''reala'' ''recipe'''),
	(6, '11f3b0a9-ed67-4a9b-ae85-33f9d4e3dee4', NULL, 'lamplight supper', '''#indoor'' ''#night'' ''#portrait'' ''#warm'' ''@proNegStd'' ''camera'' ''film'' ''indoor'' ''lamplight'' ''neg'' ''night'' ''portrait'' ''pro'' ''recipe'' ''std'' ''supper'' ''warm'''),
	(7, '2dec8d36-1a06-45f7-ab7d-429108b2015b', NULL, 'thin air', '''#black and white'' ''#contrast'' ''#landscape'' ''@monochromeR'' ''air'' ''and'' ''black'' ''camera'' ''contrast'' ''film'' ''landscape'' ''monochrome'' ''r'' ''recipe'' ''thin'' ''white'''),
	(9, '662dbc65-1e68-4010-aec0-eca0b6e6f7fd', NULL, 'faded boardwalk', '''#summer'' ''#travel'' ''#vintage'' ''@classicNeg'' ''boardwalk'' ''camera'' ''classic'' ''faded'' ''film'' ''neg'' ''recipe'' ''summer'' ''travel'' ''vintage'''),
	(10, '1b6593ea-0e0d-4fd6-b1a7-c0343b2ca5e7', NULL, 'porch portrait', '''#everyday'' ''#natural'' ''#portrait'' ''@proNegHi'' ''camera'' ''everyday'' ''film'' ''hi'' ''natural'' ''neg'' ''porch'' ''portrait'' ''pro'' ''recipe'''),
	(11, 'a8e970ad-0619-4f29-b10e-b4ea45445211', NULL, 'last ferry', '''#blue hour'' ''#cinematic'' ''#moody'' ''#night'' ''@eterna'' ''blue'' ''camera'' ''cinematic'' ''eterna'' ''ferry'' ''film'' ''hour'' ''last'' ''moody'' ''night'' ''recipe'''),
	(12, '9afb566c-2e36-4022-b424-24456dd9bca6', NULL, 'soda fountain', '''#daylight'' ''#pastel'' ''#soft'' ''@astia'' ''astia'' ''camera'' ''daylight'' ''film'' ''fountain'' ''pastel'' ''recipe'' ''soda'' ''soft'''),
	(13, 'fedf43d7-5a80-4be0-899c-3a947758bb1d', NULL, 'kite weather', '''#daylight'' ''#travel'' ''#vivid'' ''@provia'' ''camera'' ''daylight'' ''film'' ''kite'' ''provia'' ''recipe'' ''travel'' ''vivid'' ''weather'''),
	(14, '6fe0485f-9d2c-49fe-9312-30e51fc4883a', NULL, 'fog pier', '''#black and white'' ''#overcast'' ''#soft'' ''@acros'' ''acros'' ''and'' ''black'' ''camera'' ''film'' ''fog'' ''overcast'' ''pier'' ''recipe'' ''soft'' ''white'''),
	(15, '96ffec51-6e3f-468c-accc-1fbca08324b6', NULL, 'october pocket', '''#autumn'' ''#vintage'' ''#warm'' ''@classicNeg'' ''autumn'' ''camera'' ''classic'' ''film'' ''neg'' ''october'' ''pocket'' ''recipe'' ''vintage'' ''warm'''),
	(16, '1743e63b-5f50-4c52-8b3c-e912a6cdc500', NULL, 'violet midnight', '''#blue hour'' ''#landscape'' ''#vivid'' ''@velvia'' ''blue'' ''camera'' ''film'' ''hour'' ''landscape'' ''midnight'' ''recipe'' ''velvia'' ''violet'' ''vivid'''),
	(17, '825c54b2-76ab-4cf6-a019-9bbc1e2c1af2', NULL, 'deep pines', '''#forest'' ''#moody'' ''#overcast'' ''@classicChrome'' ''camera'' ''chrome'' ''classic'' ''deep'' ''film'' ''forest'' ''moody'' ''overcast'' ''pines'' ''recipe'''),
	(18, 'c1207d61-fe49-4952-a827-eca0052b9728', NULL, 'market red', '''#contrast'' ''#food'' ''#street'' ''@classicNeg'' ''camera'' ''classic'' ''contrast'' ''film'' ''food'' ''market'' ''neg'' ''recipe'' ''red'' ''street'''),
	(19, '1bb9b8bb-29de-4468-b1f0-5e2980e00531', NULL, 'folded steel', '''#architecture'' ''#black and white'' ''#contrast'' ''#street'' ''@acrosR'' ''acros'' ''and'' ''architecture'' ''black'' ''camera'' ''contrast'' ''film'' ''folded'' ''r'' ''recipe'' ''steel'' ''street'' ''white'''),
	(20, '9c6e8f68-c881-4668-b9ea-46c75c97632b', NULL, 'dandelion hour', '''#golden hour'' ''#portrait'' ''#soft'' ''#warm'' ''@nostalgicNeg'' ''camera'' ''dandelion'' ''film'' ''golden'' ''hour'' ''neg'' ''nostalgic'' ''portrait'' ''recipe'' ''soft'' ''warm'''),
	(21, 'd11a87e8-b768-438d-868a-d20edf08d9f6', NULL, 'harbour evening', '''#golden hour'' ''#travel'' ''#warm'' ''@classicChrome'' ''camera'' ''chrome'' ''classic'' ''evening'' ''film'' ''golden'' ''harbour'' ''hour'' ''recipe'' ''travel'' ''warm'''),
	(22, '35116f2e-2199-48fe-87c6-f4d1a4ab7efd', '314e4c55-f31c-4a34-baa4-3cd8d3721ac5', 'credited cafe', '''#sample'' ''@classicNeg'' ''cafe'' ''classic'' ''creator'' ''credited'' ''neg'' ''sample'''),
	(23, 'a0c8cad9-67c5-4470-8eb3-2d5595fcf86d', NULL, 'anonymous look', '''#sample'' ''@classicNeg'' ''anonymous'' ''classic'' ''look'' ''neg'' ''sample''');
INSERT INTO public.media VALUES
	('89592d02-6102-42b6-9a07-1406f81c2e4c', 'entry', NULL, 'd11a87e8-b768-438d-868a-d20edf08d9f6', 'rowing-boats', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('625b71c0-8d72-40e0-bb47-95ca1b52b112', 'entry', NULL, '9c6e8f68-c881-4668-b9ea-46c75c97632b', 'dandelions', NULL, 1280, 720, 0, '2027-01-06 08:21:47.078816+00'),
	('9f9bbcb2-7403-405a-8b96-17e54005769e', 'entry', NULL, '1bb9b8bb-29de-4468-b1f0-5e2980e00531', 'mono-facade', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('4ea5d230-622c-47e5-899c-87427a20cc11', 'entry', NULL, 'c1207d61-fe49-4952-a827-eca0052b9728', 'fig-in-red-bowl', NULL, 1280, 866, 0, '2027-01-06 08:21:47.078816+00'),
	('8a690e56-4224-4afd-8f3e-03470aade179', 'entry', NULL, '825c54b2-76ab-4cf6-a019-9bbc1e2c1af2', 'forest-path', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('d6dd76df-c8d7-4577-982d-32ba2656ab9d', 'entry', NULL, '1743e63b-5f50-4c52-8b3c-e912a6cdc500', 'summer-night', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('c0e0c484-a7ce-4fe0-8938-4ddf1e12aafd', 'entry', NULL, '96ffec51-6e3f-468c-accc-1fbca08324b6', 'fallen-leaf', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('43a6238e-52c7-4510-9373-296cd3165a31', 'entry', NULL, '6fe0485f-9d2c-49fe-9312-30e51fc4883a', 'mono-pier', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('67d0192d-cc02-4349-8303-9c125e98324f', 'entry', NULL, 'fedf43d7-5a80-4be0-899c-3a947758bb1d', 'kite', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('0fc1375b-a64e-4876-8937-03acf5de1e70', 'entry', NULL, '9afb566c-2e36-4022-b424-24456dd9bca6', 'paper-cups', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('970c0545-8ae8-4a88-98d7-d6061871ef0b', 'entry', NULL, 'a8e970ad-0619-4f29-b10e-b4ea45445211', 'blue-lake', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('af0de3da-07f9-449b-99e5-5a082058992e', 'entry', NULL, '1b6593ea-0e0d-4fd6-b1a7-c0343b2ca5e7', 'two-dogs', NULL, 852, 1280, 0, '2027-01-06 08:21:47.078816+00'),
	('b20de8ba-7c87-4827-9545-1fd1afe3c671', 'entry', NULL, '662dbc65-1e68-4010-aec0-eca0b6e6f7fd', 'sunlit-jetty', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('e0e1cf96-92a7-40d4-96fd-111d9ea97d50', 'entry', NULL, '5809618e-c064-41ff-9cd6-1d4b337621c8', 'paint-brushes', NULL, 1280, 1007, 0, '2027-01-06 08:21:47.078816+00'),
	('500b09f2-7409-4616-9572-a289fc93b7c0', 'entry', NULL, '2dec8d36-1a06-45f7-ab7d-429108b2015b', 'mountain-path', NULL, 1280, 960, 0, '2027-01-06 08:21:47.078816+00'),
	('e2fe0ce7-7585-418e-9dd2-89cff0f2c6a3', 'entry', NULL, '11f3b0a9-ed67-4a9b-ae85-33f9d4e3dee4', 'warm-room', NULL, 854, 1280, 0, '2027-01-06 08:21:47.078816+00'),
	('99151ebb-92a8-47b2-aa33-e2b454b1a386', 'entry', NULL, '869e44dd-50a1-4571-b0b8-cac48a3584cc', 'autumn-ridge', NULL, 1280, 852, 0, '2027-01-06 08:21:47.078816+00'),
	('56e99b04-a01f-4eb1-81b7-8e9df10b3818', 'entry', NULL, '45c452c2-247f-4117-b52a-01d098521d61', 'bridge-cables', NULL, 1280, 720, 0, '2027-01-06 08:21:47.078816+00'),
	('13d0ea7f-7423-4c7f-b968-cf1faf0a335f', 'entry', NULL, '340ef448-fae5-4823-9293-9fb252933bc5', 'hanging-bird', NULL, 1280, 960, 0, '2027-01-06 08:21:47.078816+00'),
	('36ce5af1-6e04-4ccb-b160-b6ea2c1838ae', 'entry', NULL, '449342d7-9365-4630-8008-84a18d5aed1a', 'moss', NULL, 1280, 800, 0, '2027-01-06 08:21:47.078816+00'),
	('bea4e289-ceda-4236-b4a4-442c7e1e6bce', 'entry', NULL, 'f784b3dc-4c00-4928-aada-aa339699abc6', 'forest-stream', NULL, 1280, 852, 0, '2027-01-06 08:21:47.078816+00'),
	('7c72a304-f05a-4f82-b3d0-b084911a60f3', 'upload', '314e4c55-f31c-4a34-baa4-3cd8d3721ac5', NULL, NULL, 'sPqS-XKHCXqq87cb58_wrDsR6wn3DGUacRL_fDnw_5Q', 60, 40, 574, '2027-01-06 08:21:48.496421+00'),
	('7bd442d9-61f4-4961-a2e2-b83b9349e72b', 'entry', '314e4c55-f31c-4a34-baa4-3cd8d3721ac5', '35116f2e-2199-48fe-87c6-f4d1a4ab7efd', NULL, NULL, 60, 40, 574, '2027-01-06 08:21:48.519408+00'),
	('ec2f80eb-3452-494d-a21f-0bc76c523962', 'entry', '314e4c55-f31c-4a34-baa4-3cd8d3721ac5', 'a0c8cad9-67c5-4470-8eb3-2d5595fcf86d', NULL, NULL, 60, 40, 574, '2027-01-06 08:21:48.542257+00'),
	('12694c46-cddf-451f-98ab-aafb41204b3d', 'entry', '314e4c55-f31c-4a34-baa4-3cd8d3721ac5', '1c63d832-9708-4256-8a26-3c3d579f4c59', NULL, NULL, 60, 40, 574, '2027-01-06 08:21:48.560642+00'),
	('7853cb26-ae2d-46c4-b68e-2f6eb868770b', 'entry', '314e4c55-f31c-4a34-baa4-3cd8d3721ac5', 'd198467f-6ce0-4959-a3d0-0b2c727bb698', NULL, NULL, 60, 40, 574, '2027-01-06 08:21:48.582021+00');
INSERT INTO public.records VALUES
	('314e4c55-f31c-4a34-baa4-3cd8d3721ac5', 'recipe', 'kept', 1, '{"name":"Kept"}', '{}'),
	('314e4c55-f31c-4a34-baa4-3cd8d3721ac5', 'photo', 'photo', 2, '{"remoteUrl":"/media/7c72a304-f05a-4f82-b3d0-b084911a60f3"}', '{7c72a304-f05a-4f82-b3d0-b084911a60f3}'),
	('314e4c55-f31c-4a34-baa4-3cd8d3721ac5', 'palette', 'deleted', 3, NULL, '{}');
INSERT INTO public.removal_requests OVERRIDING SYSTEM VALUE VALUES
	(1, 'a0c8cad9-67c5-4470-8eb3-2d5595fcf86d', 'That is my photo.', '', '2027-01-06 08:21:48.631425+00');
INSERT INTO public.sync_receipts VALUES
	('314e4c55-f31c-4a34-baa4-3cd8d3721ac5', 'NAl08n_HVg8S_PT2M4UpDKPs53Jt5WtwtXNcwktLFss', 1, '2027-01-06 08:21:48.658874+00'),
	('314e4c55-f31c-4a34-baa4-3cd8d3721ac5', 'iA0m3FWgB4f9YR-6dy0Y-DHjofpuDpSY_itkOh4DPI8', 2, '2027-01-06 08:21:48.658874+00'),
	('314e4c55-f31c-4a34-baa4-3cd8d3721ac5', 'afVt-cKPCnXFTWJ2RyKlhW6feFFoLvNkBZsVmt6Gn9Y', 3, '2027-01-06 08:21:48.658874+00');
INSERT INTO public.tags VALUES
	('night', 2),
	('vintage', 3),
	('golden hour', 2),
	('pastel', 1),
	('summer', 2),
	('forest', 3),
	('warm', 4),
	('black and white', 4),
	('architecture', 2),
	('cinematic', 2),
	('blue hour', 2),
	('moody', 2),
	('portrait', 3),
	('food', 1),
	('muted', 2),
	('natural', 2),
	('soft', 3),
	('everyday', 3),
	('travel', 3),
	('landscape', 3),
	('street', 2),
	('autumn', 2),
	('indoor', 2),
	('overcast', 3),
	('sample', 2),
	('contrast', 3),
	('daylight', 3),
	('vivid', 3);
SELECT pg_catalog.setval('public.listings_position_seq', 23, true);
SELECT pg_catalog.setval('public.queue_positions', 5, true);
SELECT pg_catalog.setval('public.removal_requests_id_seq', 1, true);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_key UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_creator_id_request_id_key UNIQUE (creator_id, request_id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_entry_id_key UNIQUE (entry_id);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_pkey PRIMARY KEY ("position");
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_owner_id_digest_key UNIQUE (owner_id, digest);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_account_id_revision_key UNIQUE (account_id, revision);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (account_id, kind, id);
ALTER TABLE ONLY public.removal_requests
    ADD CONSTRAINT removal_requests_entry_id_reason_contact_key UNIQUE (entry_id, reason, contact);
ALTER TABLE ONLY public.removal_requests
    ADD CONSTRAINT removal_requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.secrets
    ADD CONSTRAINT secrets_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sync_receipts
    ADD CONSTRAINT sync_receipts_pkey PRIMARY KEY (account_id, digest);
ALTER TABLE ONLY public.tags
    ADD CONSTRAINT tags_pkey PRIMARY KEY (name);
CREATE INDEX entries_look_key_idx ON public.entries USING hash (look_key);
CREATE INDEX entries_queue_position_idx ON public.entries USING btree (queue_position) WHERE (queue_position IS NOT NULL);
CREATE INDEX entries_verified_by_idx ON public.entries USING btree (verified_by) WHERE (verified_by IS NOT NULL);
CREATE INDEX listings_credited_id_position_idx ON public.listings USING btree (credited_id, "position") WHERE (credited_id IS NOT NULL);
CREATE INDEX listings_sort_name_position_idx ON public.listings USING btree (sort_name, "position");
CREATE INDEX listings_terms_idx ON public.listings USING gin (terms) WITH (fastupdate=off);
CREATE INDEX media_entry_id_idx ON public.media USING btree (entry_id) WHERE (entry_id IS NOT NULL);
CREATE INDEX media_id_idx ON public.media USING btree (id) WHERE (purpose = 'discarded'::text);
CREATE INDEX records_media_ids_idx ON public.records USING gin (media_ids);
CREATE INDEX sessions_account_id_idx ON public.sessions USING btree (account_id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_creator_id_fkey FOREIGN KEY (creator_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_verified_by_fkey FOREIGN KEY (verified_by) REFERENCES public.accounts(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_entry_id_fkey FOREIGN KEY (entry_id) REFERENCES public.entries(id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_entry_id_fkey FOREIGN KEY (entry_id) REFERENCES public.entries(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.accounts(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.removal_requests
    ADD CONSTRAINT removal_requests_entry_id_fkey FOREIGN KEY (entry_id) REFERENCES public.entries(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_receipts
    ADD CONSTRAINT sync_receipts_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
