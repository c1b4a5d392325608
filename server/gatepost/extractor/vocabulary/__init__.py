"""The grammar's data tables: one TOML file per topic. `phrases.py` defines their syntax."""
