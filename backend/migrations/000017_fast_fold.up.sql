-- PL/pgSQL keeps its plan, while an SQL function is parsed again by every statement that inserts a
-- message. ASCII text, which has as many bytes as characters, needs no normalization and no ICU.
CREATE OR REPLACE FUNCTION fold_text(input text) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
    IF octet_length(input) = char_length(input) THEN
        RETURN lower(input COLLATE "C");
    END IF;
    RETURN replace(lower(upper(
        normalize(regexp_replace(normalize(input, NFKD), '[\u0300-\u036f]', '', 'g'), NFC) COLLATE "und-x-icu"
    )), 'ς', 'σ');
END
$$;
