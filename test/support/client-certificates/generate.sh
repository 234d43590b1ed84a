#!/bin/sh
# Writes the certificates in this directory, which only the proxy of the tests accepts. Requires OpenSSL 3.
set -eu
output_directory=$(cd "$(dirname "$0")" && pwd)
cd "$(mktemp -d)"

cat > ca.conf <<END
[signing]
database = index.txt
serial = serial.txt
new_certs_dir = .
default_md = sha256
policy = subject
[subject]
organizationName = optional
commonName = supplied
[authority]
basicConstraints = critical, CA:true
[client]
extendedKeyUsage = clientAuth
END
touch index.txt

# Arguments: file name, common name, year of expiry, and options of `openssl ca`.
create_certificate() {
  name=$1 common_name=$2 expiry_year=$3
  shift 3
  openssl req -newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc -subj "/O=Home/CN=$common_name" \
    -keyout "$name.key" -out "$name.csr"
  openssl ca -batch -notext -config ca.conf -name signing -rand_serial -in "$name.csr" -out "$name.crt" \
    -startdate 20200101000000Z -enddate "${expiry_year}0615120000Z" "$@"
}

# Arguments: file name, common name, year of expiry, and the file name of the authority.
create_identity() {
  create_certificate "$1" "$2" "$3" -extensions client -cert "$4.crt" -keyfile "$4.key"
  openssl pkcs12 -export -inkey "$1.key" -in "$1.crt" -passout pass:file-secret -out "$output_directory/$1.p12"
}

create_certificate authority Authority 2120 -extensions authority -selfsign -keyfile authority.key
create_certificate other 'Other Authority' 2120 -extensions authority -selfsign -keyfile other.key
create_identity valid 'Phone, Alex' 2120 authority
create_identity expired 'Old Phone' 2021 authority
create_identity unknown 'Other Phone' 2120 other
cp authority.crt "$output_directory"
