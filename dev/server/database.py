"""Creates or drops the database that a URL names. Usage: database.py create|drop URL"""

import sys

import psycopg
from psycopg import conninfo, sql


def main() -> None:
    command, url = sys.argv[1:]
    database_name = str(conninfo.conninfo_to_dict(url)["dbname"])
    name = sql.Identifier(database_name)
    try:
        connection = psycopg.connect(url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unreachable. Start it or set DATABASE_URL. ({reason})")
    with connection:
        if command == "drop":
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        elif not connection.execute(
            "SELECT FROM pg_database WHERE datname = %s", [database_name]
        ).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))


if __name__ == "__main__":
    main()
