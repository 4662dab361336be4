fn main() -> anyhow::Result<()> {
    println!(
        "{}",
        cierzo_server::routes::build_openapi().to_pretty_json()?
    );
    Ok(())
}
