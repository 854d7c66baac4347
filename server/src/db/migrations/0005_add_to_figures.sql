-- Adds to a test's figures, cell by cell, and answers its new histogram; or null, when its key has changed.
CREATE FUNCTION add_to_figures(test text, version integer, more_scores integer[], more_details bigint[])
RETURNS integer[] LANGUAGE plpgsql AS $$
DECLARE
  histogram integer[];
BEGIN
  UPDATE test_figures
  SET scores = array(SELECT unnest(scores) + unnest(more_scores)),
    details = array(SELECT unnest(details) + unnest(more_details))
  WHERE test_id = test AND key_version = version
  RETURNING scores INTO histogram;
  RETURN histogram;
END $$;
