#!/bin/sh
# Runs the server's tests, or the command given, against a throwaway PostgreSQL on loopback.
# The command finds it in TEST_POSTGRES_URL. Exits with 69 when PostgreSQL is not installed.
set -eu
cd "$(dirname "$0")/.."

# Debian keeps the server's programs off the PATH.
initdb=$(command -v initdb || ls -d /usr/lib/postgresql/*/bin/initdb 2>/dev/null | sort -V | tail -n 1)
if [ -z "$initdb" ]; then
  echo "PostgreSQL is not installed. On Debian: apt-get install postgresql" >&2
  exit 69
fi
pg_ctl="$(dirname "$initdb")/pg_ctl"

cluster=$(mktemp -d)
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown nobody "$cluster"
  as_owner() { (cd "$cluster" && runuser -u nobody -- "$@"); }
else
  as_owner() { "$@"; }
fi

clean_up() {
  if [ -f "$cluster/data/postmaster.pid" ]; then as_owner "$pg_ctl" stop -s -D "$cluster/data" -m immediate; fi
  rm -rf "$cluster"
}
trap clean_up EXIT
trap 'exit 130' INT TERM

password=$(node -p 'crypto.randomUUID()')
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log("%s", String(s.address().port)); s.close(); })')
(umask 022 && echo "$password" >"$cluster/password")
as_owner "$initdb" -D "$cluster/data" -U test --pwfile "$cluster/password" -A scram-sha-256 -E UTF8 --no-locale --no-sync >/dev/null
as_owner "$pg_ctl" start -s -w -D "$cluster/data" -l "$cluster/log" \
  -o "-p $port -c listen_addresses=127.0.0.1 -c unix_socket_directories=''" || { cat "$cluster/log" >&2; exit 1; }

export TEST_POSTGRES_URL="postgres://test:$password@127.0.0.1:$port/postgres"
if [ $# = 0 ]; then set -- node --test --test-reporter=spec $(find server -name '*.test.js'); fi
"$@"
