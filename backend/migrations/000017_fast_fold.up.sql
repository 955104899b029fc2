-- ASCII text, which has as many bytes as characters, needs no normalization and no ICU.
CREATE OR REPLACE FUNCTION fold_text(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT CASE WHEN octet_length(input) = char_length(input) THEN lower(input COLLATE "C") COLLATE "default"
    ELSE replace(lower(upper(
        normalize(regexp_replace(normalize(input, NFKD), '[\u0300-\u036f]', '', 'g'), NFC) COLLATE "und-x-icu"
    )), 'ς', 'σ') COLLATE "default" END
$$;
