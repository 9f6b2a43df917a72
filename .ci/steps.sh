# Runs steps, each with its output kept together. At the end it lists their times, and fails if any did.
scratch=$(mktemp -d)
touch "$scratch/times"

# step NAME COMMAND...
step() {
  local name=$1 began=$SECONDS log status verdict=ok
  log=$(mktemp -p "$scratch")
  # Within `if` or `||`, Bash would let the command go on past a line that fails.
  set +e
  (
    set -e
    "${@:2}"
  ) >"$log" 2>&1
  status=$?
  set -e
  ((status == 0)) || verdict=FAILED
  {
    flock 9
    printf '\n== '
    printf '%-34s %4d s  %s\n' "$name" $((SECONDS - began)) $verdict | tee -a "$scratch/times"
    cat "$log"
  } 9>"$scratch/lock"
  return $status
}

started=()

start() {
  step "$@" &
  started+=($!)
}

# For steps with no time limits of their own, so that they do not slow the tests that have some.
start_in_spare_time() {
  {
    renice -n 19 -p $BASHPID >/dev/null
    step "$@"
  } &
  started+=($!)
}

finish() {
  local status=$? job
  for job in "${started[@]}"; do wait "$job" || status=1; done
  printf '\n%s\n%-34s %4d s\n' "$(cat "$scratch/times")" 'In all' $SECONDS
  rm -rf "$scratch"
  exit $status
}
trap finish EXIT
