"""Pure plan generation: no I/O except the catalog files, and every date is a parameter."""
